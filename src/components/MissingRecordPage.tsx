import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useIsLoading } from '../hooks/useRecords';
import { EmptyState, LoadingSkeleton, StackPage } from './ui';

/** Stands in for a detail page while its record loads, or after it was removed. */
export function MissingRecordPage({ title }: { title: string }) {
  const navigation = useNavigation();
  const isLoading = useIsLoading();
  return (
    <StackPage title={title} onBack={navigation.goBack}>
      {isLoading ? (
        <LoadingSkeleton variant="detail" />
      ) : (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={`This ${title.toLowerCase()} is no longer available`}
          message="It was deleted or archived, or you no longer have access to it."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </StackPage>
  );
}
