declare module "sentencex" {
    /** Splits `text` into sentences by the rules of `language`. */
    export default function segment(language: string, text: string): string[];
}
