import { Upload } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { Button } from './Button';

interface FileButtonProps {
  readonly label: string;
  readonly accept: string;
  readonly onChoose: (file: File) => void;
}

export function FileButton({ label, accept, onChoose }: FileButtonProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button label={label} icon={Upload} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        accept={accept}
        hidden
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onChoose(file);
          // So that the same file can be chosen again after it was corrected.
          target.value = '';
        }}
      />
    </>
  );
}
