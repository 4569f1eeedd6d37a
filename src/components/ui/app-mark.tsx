import { Image } from 'react-native';

import appIcon from '../../../assets/icon.png';

export function AppMark() {
  return <Image aria-hidden source={appIcon} style={{ width: 44, height: 44, borderRadius: 12 }} />;
}
