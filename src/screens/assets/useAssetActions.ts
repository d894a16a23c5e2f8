import { useNavigation } from '@react-navigation/native';
import { useConfirm, useToast } from '../../components/ui';
import { useSubmitMutation } from '../../hooks/useSubmitMutation';
import { ASSET_STATUS_LABELS } from '../../rules/assets';
import type { AssetStatus } from '../../types/assets';
import type { MutationInput } from '../../types/mutations';
import type { Asset, Site } from '../../types/records';
import { formatAssetLabel } from '../../utils/formatAsset';
import { formatSiteLabel } from '../../utils/formatSite';

interface AssetActions {
  changeStatus(status: AssetStatus): Promise<void>;
  moveAsset(destination: Site): Promise<void>;
  deleteAsset(): Promise<void>;
}

export function useAssetActions(asset: Asset): AssetActions {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  const { id } = asset;

  async function submitWithToast(
    input: MutationInput,
    successMessage: string,
  ): Promise<boolean> {
    const result = await submit(input);
    if (result.isSuccess) {
      showToast(successMessage);
    } else {
      showToast(result.message, 'critical');
    }
    return result.isSuccess;
  }

  return {
    async changeStatus(status) {
      await submitWithToast(
        { type: 'asset.update', payload: { id, status } },
        `${asset.type} is now ${ASSET_STATUS_LABELS[status].toLowerCase()}`,
      );
    },

    async moveAsset(destination) {
      const isConfirmed = await confirm({
        title: `Move to ${destination.code}?`,
        message: `${formatAssetLabel(asset)} and its history will be listed at ${formatSiteLabel(destination)}. Its tickets and alarms stay with this site.`,
        confirmLabel: 'Move asset',
      });
      if (isConfirmed) {
        await submitWithToast(
          { type: 'asset.update', payload: { id, siteId: destination.id } },
          `Asset is now at ${destination.code}`,
        );
      }
    },

    async deleteAsset() {
      const isConfirmed = await confirm({
        title: 'Delete this asset?',
        message:
          'Its history goes with it. If it was taken out of use, mark it as removed instead.',
        confirmLabel: 'Delete asset',
        destructive: true,
      });
      if (
        isConfirmed &&
        (await submitWithToast(
          { type: 'asset.delete', payload: { id } },
          'Asset deleted',
        ))
      ) {
        navigation.goBack();
      }
    },
  };
}
