// A settings row that shows its value and opens a sheet of the others.
import { useState } from 'react';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Row } from '../components/Row';

export function ChoiceRow({ icon, onClose, ...sheet }) {
  const [open, setOpen] = useState(false);
  const chosen = sheet.options.find((option) => option.value === sheet.value);

  function close() {
    setOpen(false);
    onClose?.();
  }

  return (
    <>
      <Row
        icon={icon}
        title={sheet.title}
        description={chosen.label}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...sheet} onClose={close} />}
    </>
  );
}
