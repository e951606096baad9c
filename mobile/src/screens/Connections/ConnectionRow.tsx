import { formatCount, type Connection } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ConnectionCaption, describeConnection } from './ConnectionCaption.tsx';
import { PersonRow } from './PersonRow.tsx';

export const ConnectionRow = memo(function ConnectionRow({ connection }: { connection: Connection }): ReactElement {
  const navigation = useAppNavigation();
  const { user, sharedWalkCount } = connection;
  return (
    <PersonRow
      aria-label={`${user.displayName}, ${formatCount(sharedWalkCount, 'walk')}. ${describeConnection(connection)}`}
      onPress={() => navigation.navigate('ConnectionDetail', { userId: user.id })}
      user={user}
      caption={<ConnectionCaption connection={connection} />}
      trailing={
        <View style={styles.walkCount}>
          <AppText variant="heading" weight="extrabold">
            {sharedWalkCount}
          </AppText>
          <AppText variant="badge" weight="medium" color="secondaryText">
            {sharedWalkCount === 1 ? 'walk' : 'walks'}
          </AppText>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  walkCount: { alignItems: 'center', minWidth: 36 },
});
