{% extends "page.html" %}

{% block title %}This link no longer works{% endblock %}

{% block content %}
<section class="card">
  <h1>{{ self.title() }}</h1>
  <p>{{ message }}</p>
</section>
{% endblock %}
