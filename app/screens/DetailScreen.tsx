import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';

interface Props {
  noun: string;
  /** Undefined once the record has been deleted. */
  title: string | undefined;
  onEdit(): void;
  children: ReactNode;
}

/** Shows one record, and leaves when that record is gone. */
export function DetailScreen({ noun, title, onEdit, children }: Props) {
  const navigation = useNavigation();
  const shouldLeave = useIsFocused() && title === undefined;
  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [shouldLeave, navigation]);
  return (
    <Screen
      kicker={noun}
      title={title ?? ''}
      onBack={navigation.goBack}
      actions={<IconButton icon="edit-2" label={`Edit ${noun}`} onPress={onEdit} />}
    >
      {children}
    </Screen>
  );
}
