scrape_configs:
  - job_name: intercom
    scrape_interval: 15s
    authorization:
      credentials_file: /secrets/metrics-token
    dns_sd_configs:
      - names: [server]
        type: A
        port: 8080
