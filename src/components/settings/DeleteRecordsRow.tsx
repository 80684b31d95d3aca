import { useState, type ReactNode } from "react";
import { APP_SETTINGS_TEXT } from "@/src/constants/strings/settings";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useSnackbar } from "@/src/hooks/useSnackbar";
import { runReportingErrors } from "@/src/services/runReportingErrors";
import AppDialog from "../common/AppDialog";
import ListRow from "../common/ListRow";

export default function DeleteRecordsRow(): ReactNode {
  const { colors } = useAppTheme();
  const { controller, services } = useRuntime();
  const showSnackbar = useSnackbar();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function deleteRecords(): Promise<void> {
    setIsDialogVisible(false);
    const succeeded = await runReportingErrors(services.errorReporter, () =>
      controller.deleteAllRecords(),
    );
    showSnackbar(
      succeeded
        ? APP_SETTINGS_TEXT.deleteSucceeded
        : APP_SETTINGS_TEXT.deleteFailed,
    );
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        iconColor={colors.error}
        title={APP_SETTINGS_TEXT.deleteRecords}
        description={APP_SETTINGS_TEXT.deleteDescription}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <AppDialog
          title={APP_SETTINGS_TEXT.deleteDialogTitle}
          body={APP_SETTINGS_TEXT.deleteDialogBody}
          confirmAction={{
            label: APP_SETTINGS_TEXT.deleteConfirm,
            color: colors.error,
            onPress: () => void deleteRecords(),
          }}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
