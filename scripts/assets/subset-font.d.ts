declare module "subset-font" {
    type SubsetOptions = { targetFormat: "truetype"; noLayoutClosure?: boolean };

    export default function subsetFont(font: Buffer, characters: string, options: SubsetOptions): Promise<Buffer>;
}
