import { StyleSheet } from 'react-native';

import { buildInvoiceDocument } from '@/lib/invoices/invoice-document';
import { joinParts } from '@/lib/text';
import { useFormatter, useSetting } from '@/state/settings';
import { radii, spacing } from '@/theme';
import { paperColors } from '@/theme/paper';

import { Column, Row } from '../../Flex';
import { SplitRow } from '../../SplitRow';
import type { InvoiceProps } from '../invoice-props';
import { PaperText } from './PaperText';

/** The text of the PDF, laid out to be readable on a phone. */
export function InvoicePreview({ invoice }: InvoiceProps) {
  const document = buildInvoiceDocument(invoice, useSetting('invoiceSender'), useFormatter());
  return (
    <Column gap="lg" style={styles.paper}>
      <Column gap="xs">
        <PaperText variant="label">{joinParts([`Invoice ${document.number}`, document.stamp])}</PaperText>
        <PaperText variant="heading">{document.senderName}</PaperText>
        <PaperText>{document.senderDetails}</PaperText>
      </Column>
      <Column>
        <PaperText variant="label">Bill to</PaperText>
        <PaperText variant="bodyStrong">{document.billToName}</PaperText>
        <PaperText>{document.billToAddress}</PaperText>
      </Column>
      <Row isWrapping style={styles.dates}>
        {document.dates.map(({ label, text }) => (
          <Column key={label}>
            <PaperText variant="label">{label}</PaperText>
            <PaperText variant="captionStrong">{text}</PaperText>
          </Column>
        ))}
      </Row>
      <Column gap="sm" style={styles.section}>
        {document.lines.map((line, index) => (
          <Column key={index}>
            <SplitRow end={<PaperText variant="bodyStrong">{line.amount}</PaperText>}>
              <PaperText variant="body">{line.description}</PaperText>
            </SplitRow>
            <PaperText>{line.detail}</PaperText>
          </Column>
        ))}
      </Column>
      <Column gap="xs" style={styles.section}>
        {document.subtotals.map(({ label, text }) => (
          <SplitRow key={label} end={<PaperText variant="body">{text}</PaperText>}>
            <PaperText variant="body">{label}</PaperText>
          </SplitRow>
        ))}
        <SplitRow end={<PaperText variant="heading">{document.balance.text}</PaperText>}>
          <PaperText variant="cardTitle">{document.balance.label}</PaperText>
        </SplitRow>
      </Column>
      {document.remarks.map(({ label, text }) => (
        <Column key={label}>
          <PaperText variant="label">{label}</PaperText>
          <PaperText>{text}</PaperText>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: paperColors.background, borderRadius: radii.input, padding: spacing.screen },
  dates: { columnGap: spacing.xl, rowGap: spacing.sm },
  section: { borderTopWidth: 1, borderTopColor: paperColors.divider, paddingTop: spacing.lg },
});
