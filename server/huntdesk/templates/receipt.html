{% extends "page.html" %}

{% set sale = receipt.sale if receipt else none %}
{% set is_waiting = not sale or (sale.status == "pending" and not sale.conflict_reason) %}

{% block title %}Your receipt{% endblock %}

{% block head %}
{% if is_waiting %}
<meta http-equiv="refresh" content="5" />
{% elif sale.status in ("pending", "failed") %}
{# An accepted conflict or a late card payment can still issue codes. #}
<meta http-equiv="refresh" content="15" />
{% endif %}
{% endblock %}

{% block styles %}
.status, .ticket {
  justify-items: center;
  text-align: center;
  text-wrap: balance;
}
.status svg {
  width: 56px;
  height: 56px;
  padding: 14px;
  border-radius: 16px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.brand { color: var(--brand-text); }
.success { color: var(--success); }
.warning { color: var(--warning); }
.danger { color: var(--danger); }
.muted { color: var(--text-muted); }
.ticket-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
}
.badge {
  padding: 2px 12px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  font-size: 0.875rem;
  font-weight: 600;
}
.ticket img {
  max-width: 100%;
  height: auto;
  border-radius: 12px;
  image-rendering: pixelated;
}
.code {
  font: 700 2rem/1.25 ui-monospace, Menlo, Consolas, monospace;
  letter-spacing: 0.08em;
  -webkit-user-select: all;
  user-select: all;
}
dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 8px 0;
  border-top: 1px solid var(--separator);
}
dt {
  color: var(--text-secondary);
}
dd {
  font-weight: 600;
}
{% endblock %}

{% macro render_status(color_class, icon_path, heading, message) %}
<section class="card status">
  <svg class="{{ color_class }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_path }}" /></svg>
  <h1>{{ heading }}</h1>
  <p>{{ message }}</p>
</section>
{% endmacro %}

{# The label makes a screen reader spell the code out. #}
{% macro render_code(code, color_class="") %}
  <div class="code {{ color_class }}" role="img" aria-label="Unlock code {{ code | join(', ') }}">{{ code }}</div>
{% endmacro %}

{% macro render_detail(label, value) %}
<div><dt>{{ label }}</dt><dd dir="auto">{{ value }}</dd></div>
{% endmacro %}

{% block content %}
{% if is_waiting %}
{{ render_status("brand", "M12 7v5l3 2M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20", "Your codes are on their way", "Keep this page open. Your codes will appear here as soon as the desk has sent us your payment.") }}
{% elif sale.conflict_reason %}
{{ render_status("warning", "M12 3 2 20h20zM12 10v4M12 17v.1", "Please go back to the desk", "We have your payment, but the staff need to confirm your tickets. They’ll give you your codes or your money back.") }}
{% elif sale.status == "failed" %}
{{ render_status("danger", "M6 6l12 12M18 6 6 18", "We haven’t received this payment", "No codes were issued. If your card was charged, show this page at the desk.") }}
{% elif sale.status == "refunded" %}
{{ render_status("muted", "M9 14 4 9l5-5M4 9h10a5.5 5.5 0 0 1 0 11h-3", "This purchase was refunded", "Its tickets can no longer be used.") }}
{% else %}
{{ render_status("success", "M4 13l5 5L20 7", "Your codes are ready" if sale.quantity > 1 else "Your code is ready", "Each code unlocks the hunt once. Scan it or type it into the hunt app.") }}
{% endif %}

{% if sale %}
{% for unlock_code in sale.codes %}
<section class="card ticket">
  <div class="ticket-heading">
    <h2>Ticket {{ loop.index }} of {{ loop.length }}</h2>
    {% if unlock_code.status == "issued" %}
    <span class="badge success">Ready</span>
    {% elif unlock_code.status == "redeemed" %}
    <span class="badge muted">Used</span>
    {% else %}
    <span class="badge danger">Refunded</span>
    {% endif %}
  </div>
  {% if unlock_code.status == "issued" %}
  <img src="{{ receipt.build_qr_data_uri(unlock_code.code) }}" alt="QR code for ticket {{ loop.index }}" width="232" height="232" />
  {{ render_code(unlock_code.code) }}
  {% elif unlock_code.status == "redeemed" %}
  {{ render_code(unlock_code.code, "muted") }}
  {% endif %}
</section>
{% endfor %}

<section class="card">
  <h2 dir="auto">{{ sale.hunt_name }}</h2>
  <dl>
    {{ render_detail("Location", sale.location_name) }}
    {{ render_detail("Starts", receipt.format_time(receipt.hunt.starts_at)) }}
    {{ render_detail("Ends", receipt.format_time(receipt.hunt.ends_at)) }}
    {{ render_detail("Tickets", sale.quantity ~ " × " ~ receipt.format_money(sale.unit_price_cents)) }}
    {{ render_detail("Total (" ~ sale.method ~ ")", receipt.format_money(sale.amount_cents)) }}
    {% if sale.refunded_cents %}
    {{ render_detail("Refunded", receipt.format_money(sale.refunded_cents)) }}
    {% endif %}
    {{ render_detail("Date", receipt.format_time(sale.created_at)) }}
  </dl>
</section>
{% endif %}

{% if not sale or sale.status in ("pending", "paid") %}
<p class="note">Anyone with this link can see your codes, so share it only with your group.</p>
{% endif %}
{% endblock %}
