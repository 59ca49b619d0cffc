{% extends "page.html" %}

{% block title %}Receipt not found{% endblock %}

{% block content %}
<section class="card">
  <h1>This link isn’t complete</h1>
  <p>Scan the QR code at the desk again, or ask the staff to look up your codes.</p>
</section>
{% endblock %}
