/** The soft background of each semantic color. */
export const TONE_BACKGROUND_CLASSES = {
    primary: "bg-primary-soft",
    warning: "bg-warning-soft",
    danger: "bg-danger-soft",
    success: "bg-success-soft",
};

export type Tone = keyof typeof TONE_BACKGROUND_CLASSES;
