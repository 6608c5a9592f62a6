import { Screen } from '~/components/Screen';
import { useCongressDocument } from '~/store/api/congress';
import { Loaded } from '../Loaded';

/** Between the first sign-in and the congress's arrival, nothing is saved to show. */
export function FirstLoadScreen() {
  return (
    <Screen title="Brassard" root>
      <Loaded from={useCongressDocument()}>{() => null}</Loaded>
    </Screen>
  );
}
