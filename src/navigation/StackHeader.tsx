import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HeaderBar, IconButton } from '../../libs/components';

export function StackHeader(props: { title?: string; trailing?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <HeaderBar
      {...props}
      leading={
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={navigation.goBack}
        />
      }
    />
  );
}
