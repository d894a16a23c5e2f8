import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState } from 'react';
import {
  ActionSheet,
  IconButton,
  OptionSheet,
  type SheetAction,
} from '../../../components/ui';
import { useSiteOptions } from '../../../hooks/useSiteOptions';
import { useSites } from '../../../hooks/useSites';
import type { Asset } from '../../../types/records';
import { formatAssetLabel, formatNameplate } from '../../../utils/formatAsset';
import { useAssetActions } from '../useAssetActions';

/** A supervisor's actions on an asset. */
export function AssetMenu({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const { changeStatus, moveAsset, deleteAsset } = useAssetActions(asset);
  const sites = useSites();
  const siteOptions = useSiteOptions();
  const destinationOptions = useMemo(
    () => siteOptions.filter(({ value }) => value !== asset.siteId),
    [siteOptions, asset.siteId],
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSitePickerOpen, setIsSitePickerOpen] = useState(false);

  function selectDestination(siteId: string): void {
    const destination = sites.find(({ id }) => id === siteId);
    if (destination) {
      moveAsset(destination);
    }
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate('AssetEditor', { assetId: asset.id }),
    },
    {
      label: 'Move to another site',
      icon: Truck,
      onPress: () => setIsSitePickerOpen(true),
    },
  ];
  if (asset.status !== 'removed') {
    actions.push({
      label: 'Mark as removed',
      subtitle: 'Keeps its history, and audits skip it',
      icon: PackageMinus,
      onPress: () => changeStatus('removed'),
    });
  }
  actions.push({
    label: 'Delete',
    icon: Trash,
    destructive: true,
    onPress: deleteAsset,
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={asset.type}
        subtitle={formatNameplate(asset)}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <OptionSheet
        visible={isSitePickerOpen}
        title="Move to another site"
        subtitle={formatAssetLabel(asset)}
        options={destinationOptions}
        value={null}
        onSelect={selectDestination}
        searchPlaceholder="Search by code or name"
        emptyMessage="You have no other site yet"
        onClose={() => setIsSitePickerOpen(false)}
      />
    </>
  );
}
