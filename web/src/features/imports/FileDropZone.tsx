import { clsx } from "clsx";
import { FileUp } from "lucide-react";
import { useState, type ReactElement } from "react";
import { IconTile } from "../../ui/IconTile";

interface FileDropZoneProps {
  extensions: readonly string[];
  onChoose: (file: File) => void;
}

/** A transparent file input covers the zone, so the browser itself handles clicks and drops. */
export function FileDropZone({ extensions, onChoose }: FileDropZoneProps): ReactElement {
  const [isDragOver, setIsDragOver] = useState(false);
  return (
    <div
      className={clsx(
        "relative flex flex-col items-center rounded-card border border-dashed px-6 py-10 text-center outline-offset-2 outline-primary hover:border-primary has-focus-visible:outline-2",
        isDragOver ? "border-primary bg-brand-fill" : "border-control-border bg-page",
      )}
    >
      <IconTile icon={FileUp} />
      <p className="mt-4 text-body-strong">
        <span className="text-primary underline underline-offset-2">Choose a file</span> or drop it
        here
      </p>
      <p className="mt-1 text-caption text-text-muted">
        {extensions.includes(".ics") && "ICS, "}CSV or XLSX, up to 20 MB and 100,000 rows
      </p>
      <input
        type="file"
        aria-label="Choose a file"
        accept={extensions.join()}
        onDragEnter={() => setIsDragOver(true)}
        onDragLeave={() => setIsDragOver(false)}
        onDrop={() => setIsDragOver(false)}
        onChange={({ target: { files } }) => files?.[0] && onChoose(files[0])}
        className="absolute inset-0 size-full cursor-pointer opacity-0 file:cursor-pointer"
      />
    </div>
  );
}
