<h2>Customer reply</h2>
<section>
  <form class="row" method="post" aria-label="Customer reply"
        action="{{ url_for('mail.submit_reply', org_id=org.id) }}">
    <label>Customer
      <select name="customerId" required>
        {% for customer in org.customers.values() %}
        <option value="{{ customer.id }}">{{ customer.name }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Load
      <select name="loadId">
        <option value="">None</option>
        {% for load in loads %}
        <option value="{{ load.id }}">{{ load.reference }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Subject <input name="subject" /></label>
    <label class="summary">Message <input name="body" required /></label>
    <button>Send reply</button>
  </form>
</section>
