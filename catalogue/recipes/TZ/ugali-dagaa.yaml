title: {fr: Ugali dagaa, en: Ugali dagaa}
aliases: [dagaa]
summary:
  fr: Fretin séché mijoté avec des gombos et de petites aubergines amères, le repas populaire de Mwanza.
  en: Small dried lake fish stewed with okra and small bitter aubergines, the everyday meal in Mwanza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
goes_with: [ke-terere]
starch: {side: ke-ugali, dish: {fr: Dagaa en sauce, en: Dagaa stew}, alternatives: [tz-wali-mweupe, tz-ugali-wa-mtama]}
art: {vessel: calabash, plating: beside, base: ball, sauce: chunky red, toppings: [small_fish, okra]}
ingredients:
  - 130 g dried_small_fish
  - 1 onion | émincé | sliced
  - 2 tbsp vegetable_oil
  - 3 tomato | hachées | chopped
  - 3 african_aubergine | en quartiers | quartered
  - 8 okra
  - 200 ml water
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 320 g maize_flour for_starch
  - 1 lime
  - salt
steps:
  - fr: Étêtez les petits poissons séchés, grillez-les à sec 3 min, puis lavez-les à l’eau tiède.
    en: Nip the heads off the small dried fish, dry-roast for 3 min, then wash in warm water.
  - fr: Faites-les revenir 5 min avec l’oignon dans l’huile.
    en: Fry them with the onion in the oil for 5 min.
  - fr: Ajoutez les tomates, les aubergines africaines, les gombos, du sel et l’eau. Couvrez et laissez mijoter 15 min.
    en: Add the tomatoes, African aubergines, okra, salt and the water. Cover and simmer for 15 min.
  - fr: Pendant ce temps, faites une bouillie claire avec l’eau et un peu de farine de maïs ; quand elle bout, épaississez-la avec le reste de farine et travaillez-la 10 min à feu doux.
    en: Meanwhile, make a thin gruel of the water and a little maize flour; when it boils, stiffen it with the rest of the flour and work it over low heat for 10 min.
    for_starch: true
  - fr: Pressez le citron vert sur les poissons au moment de servir.
    en: Squeeze the lime over the fish as you serve.
