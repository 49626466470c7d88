import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { AppRoot } from "@/AppRoot";
import type { AppRuntime } from "@/domain/appRuntime";
import type { Services } from "@/models/services";
import { createTestServices } from "@test/createTestServices";
import { startTestApp } from "@test/startTestApp";

/** Renders the whole app, opened at the deep link `path`, and returns its runtime. */
export async function renderApp(services: Services = createTestServices(), path = "library"): Promise<AppRuntime> {
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`tidefolio://${path}`);
    const runtime = await startTestApp(services);
    render(<AppRoot services={services} />);
    await waitFor(() => expect(screen.queryAllByText(/./, { includeHiddenElements: true })).not.toHaveLength(0));
    return runtime;
}

/** Waits for the control with the accessibility label `label`, and presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
    fireEvent.press(await screen.findByLabelText(label));
}

/** Waits for the field with the accessibility label `label`, and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}
