export { itemOf } from './asset-list';
export { AssetGrid } from './AssetGrid';
export { SelectButton, useSelectionHeader } from './SelectButton';
export { useAssetList } from './use-asset-list';
export { usePagedAssets, type PagedAssets } from './use-paged-assets';
export { usePickAssets } from './use-pick-assets';
