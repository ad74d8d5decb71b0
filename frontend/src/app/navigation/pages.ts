/* eslint-disable @typescript-eslint/no-require-imports -- an import would run at launch, and import() would fetch a file that a browser lacks offline */
import { whenCalm } from '@/shared/lib/turns';

/** The pages that the first screen does not need, the likeliest first. Each runs its modules when first asked for. */
export const pages = {
  RouteEditor: (): typeof import('@/pages/route-editor').RouteEditorPage =>
    require('@/pages/route-editor').RouteEditorPage,
  OptimizedRoute:
    (): typeof import('@/pages/optimized-route').OptimizedRoutePage =>
      require('@/pages/optimized-route').OptimizedRoutePage,
  RouteRun: (): typeof import('@/pages/route-run').RouteRunPage =>
    require('@/pages/route-run').RouteRunPage,
  ProofCapture: (): typeof import('@/pages/proof-capture').ProofCapturePage =>
    require('@/pages/proof-capture').ProofCapturePage,
  StopEditor: (): typeof import('@/pages/stop-editor').StopEditorPage =>
    require('@/pages/stop-editor').StopEditorPage,
  StopImport: (): typeof import('@/pages/stop-import').StopImportPage =>
    require('@/pages/stop-import').StopImportPage,
  History: (): typeof import('@/pages/history').HistoryPage =>
    require('@/pages/history').HistoryPage,
  Settings: (): typeof import('@/pages/settings').SettingsPage =>
    require('@/pages/settings').SettingsPage,
  RouteDetail: (): typeof import('@/pages/route-detail').RouteDetailPage =>
    require('@/pages/route-detail').RouteDetailPage,
  LoadingList: (): typeof import('@/pages/parcel-scan').LoadingListPage =>
    require('@/pages/parcel-scan').LoadingListPage,
  DoorCheck: (): typeof import('@/pages/parcel-scan').DoorCheckPage =>
    require('@/pages/parcel-scan').DoorCheckPage,
  AddressReview:
    (): typeof import('@/pages/address-review').AddressReviewPage =>
      require('@/pages/address-review').AddressReviewPage,
  PinEditor: (): typeof import('@/pages/pin-editor').PinEditorPage =>
    require('@/pages/pin-editor').PinEditorPage,
  StopSharing: (): typeof import('@/pages/stop-sharing').StopSharingPage =>
    require('@/pages/stop-sharing').StopSharingPage,
  Fleet: (): typeof import('@/pages/fleet').FleetPage =>
    require('@/pages/fleet').FleetPage,
  VehicleEditor:
    (): typeof import('@/pages/vehicle-editor').VehicleEditorPage =>
      require('@/pages/vehicle-editor').VehicleEditorPage,
};

/** So that no tap has to wait for them. */
export async function loadPages(): Promise<void> {
  for (const load of Object.values(pages)) {
    await whenCalm();
    load();
  }
}
