{% extends "page.html" %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<section class="card">
  <h1>{{ heading }}</h1>
  <p>Continue in the Huntdesk app to choose your password.</p>
  <a class="button" href="{{ app_link }}">Open Huntdesk</a>
</section>
<p class="note">Nothing opens? Use this link on the phone that has Huntdesk installed.</p>
{% endblock %}
