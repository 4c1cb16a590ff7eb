title: {fr: Fah-fah, en: Fah-fah}
aliases: [soupe djiboutienne]
summary:
  fr: Soupe de chèvre aux légumes et au piment vert, héritée des nomades et servie au déjeuner.
  en: Goat soup with vegetables and green chilli, handed down by nomads and served at lunch.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: everyday
keeps: 3
starch: {side: sn-pain, dish: {fr: Fah-fah, en: Fah-fah}, alternatives: [so-canjeero-nature, mu-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear khaki, toppings: [meat, cabbage, potato, chilli green], finish: herbs}
ingredients:
  - 700 g goat | en morceaux | in pieces
  - 1.6 l water
  - 2 potato | en quartiers | quartered
  - 1 leek | en tronçons | thickly sliced
  - 250 g cabbage | en lanières | in strips
  - 2 tomato | hachées | chopped
  - 3 clove garlic
  - 2 green_chilli optional
  - 0.5 bunch fresh_coriander
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites frémir la viande de chèvre 1 h 10 dans l’eau salée, en retirant l’écume au début.
    en: Simmer the goat in the salted water for 1 h 10, lifting off the scum at the start.
  - fr: Ajoutez les pommes de terre, le poireau, le chou et les tomates, et cuisez encore 30 min.
    en: Add the potatoes, leek, cabbage and tomatoes and cook for 30 min more.
  - fr: Pilez l’ail, les piments verts et la coriandre, et laissez cette pâte infuser 5 min dans la soupe.
    en: Pound the garlic, green chillies and coriander, and let this paste steep in the soup for 5 min.
  - fr: Servez quand la viande quitte l’os.
    en: Serve when the meat leaves the bone.
  - fr: Trempez-y la baguette.
    en: Dip the baguette in it.
    for_starch: true
