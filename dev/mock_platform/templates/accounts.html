<h2>Accounts</h2>
<section>
  {% for user in org.users.values() %}
  <form class="row" method="post" aria-label="{{ user.display_name }}"
        action="{{ url_for('control.submit_user', org_id=org.id, user_id=user.id) }}">
    <div class="summary">
      <strong>{{ user.display_name }}{{ " (inactive)" if not user.active }}</strong>
      <span class="muted">{{ user.role | replace("_", " ") | capitalize }} · {{ user.email }}</span>
    </div>
    <button name="active" value="{{ not user.active }}">{{ "Deactivate" if user.active else "Activate" }}</button>
  </form>
  {% else %}
  <p class="row muted">No accounts.</p>
  {% endfor %}
</section>
