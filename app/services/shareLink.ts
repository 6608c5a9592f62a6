import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
  return 'offered';
}
