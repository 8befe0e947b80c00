import { Component, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import { reportError } from "@/lib/crash-reports";
import { i18n } from "@/lib/i18n";
import { isOnline } from "@/lib/network/online";
import { queryClient } from "@/lib/queries/client";

export class ErrorBoundary extends Component<{ children: ReactNode; onRecovered?(): void }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error: Error) {
    reportError(error);
  }

  recover = () => {
    // A stored reply that a screen cannot draw would fail it again, before a good one could be loaded.
    if (isOnline()) void queryClient.resetQueries();
    this.setState({ failed: false }, this.props.onRecovered);
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <ScrollView className="absolute inset-0 bg-background" contentContainerClassName="grow">
        <EmptyState icon="error-outline" title={i18n.t("crash.title")} hint={i18n.t("crash.hint")}>
          <Button worksOffline label={i18n.t("crash.action")} onPress={this.recover} />
        </EmptyState>
      </ScrollView>
    );
  }
}
