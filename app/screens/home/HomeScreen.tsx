import { Screen } from '~/components/Screen';
import { HomeHeader } from './parts/HomeHeader';

export function HomeScreen() {
  return <Screen header={<HomeHeader />}></Screen>;
}
