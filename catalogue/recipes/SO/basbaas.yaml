title: {fr: Basbaas cagaar, en: Basbaas cagaar}
aliases: [bisbaas]
summary:
  fr: La sauce verte au piment et à la coriandre, posée près du riz à chaque déjeuner.
  en: The green chilli and coriander sauce that stands next to the rice at every lunch.
type: side
servings: 8
minutes: 10
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: smooth light_green, toppings: [chilli green, lime]}
ingredients:
  - 6 green_chilli
  - 1 bunch fresh_coriander
  - 3 clove garlic
  - 3 lime
  - 80 g yoghurt
  - salt
steps:
  - fr: Équeutez les piments et épépinez-les pour une sauce moins forte.
    en: Stem the chillies, and deseed them for a milder sauce.
  - fr: Mixez-les 2 min avec la coriandre et ses tiges, l’ail, le jus des citrons verts et du sel.
    en: Blend for 2 min with the coriander and its stalks, the garlic, lime juice and salt.
  - fr: Adoucissez avec le yaourt et gardez au frais, deux jours au plus.
    en: Soften with the yoghurt and keep chilled, for two days at most.
