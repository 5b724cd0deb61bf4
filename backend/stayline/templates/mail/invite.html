{% extends "layout.html" %}
{% from "macros.html" import render_button, render_code_block %}

{% block title %}Share your travel days{% endblock %}

{% block content %}
<p><strong>{{ professional_name }}</strong> ({{ professional_email }}) invited you to Stayline, the app that counts your days in each state for tax residency.</p>
<p>If you accept, they can see your trips, income, notes and day counts. They can’t change anything, and you can stop sharing at any time.</p>
{{ render_code_block(code, "invite code") }}
{{ render_button("Review invite", page_url) }}
<p class="note">Sign in or create a traveler account with <strong>{{ email }}</strong>. Already have the app? Open <a href="{{ deep_link }}">{{ deep_link }}</a> on your phone.</p>
{% endblock %}

{% block footer %}This invite expires in {{ lifetime_days }} days. If you don’t know the sender, ignore this email and nothing will be shared.{% endblock %}
