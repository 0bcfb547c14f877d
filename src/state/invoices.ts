import { router } from 'expo-router';

import { getInvoiceOverview, getInvoiceView, listInvoices } from '@/services/invoices/invoice-views';

import { usePagedQuery, useServiceQuery } from './queries';
import { useToday } from './settings';

export function openInvoice(id: string) {
  router.push({ pathname: '/invoices/[id]', params: { id } });
}

/** Edits the booking's draft, or starts one. */
export function openInvoiceForm(bookingId: string) {
  router.push({ pathname: '/invoices/form', params: { bookingId } });
}

export function openSenderForm() {
  router.push('/invoices/sender-form');
}

// Each key holds the date, because an invoice becomes overdue without a commit.

export function useInvoice(id: string) {
  return useServiceQuery(['invoice', id, useToday()], (context) => getInvoiceView(context, id));
}

export function useInvoiceOverview() {
  return useServiceQuery(['invoiceOverview', useToday()], getInvoiceOverview);
}

export function useInvoices() {
  return usePagedQuery(['invoices', useToday()], listInvoices);
}
