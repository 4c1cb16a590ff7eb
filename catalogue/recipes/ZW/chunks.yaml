title: {fr: Chunks et sadza, en: Chunks and sadza}
aliases: [machunks, soya chunks]
summary:
  fr: Bouchées de soja en ragoût avec des carottes, le plat de dépannage quand la boucherie est hors de prix.
  en: Soya chunks stewed with carrots, the fallback when the butchery is out of reach.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
goes_with: [zw-muriwo]
same_as: mw-soya-pieces
starch: {side: zw-sadza, dish: {fr: Chunks en sauce, en: Stewed chunks}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: smooth brown, toppings: [meat tan, carrot]}
ingredients:
  - 170 g soya_chunks
  - 1 vegetable_stock_cube
  - 500 ml water | bouillante | boiling
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 carrot | en dés | diced
  - 3 tomato | hachées | chopped
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 320 g maize_flour for_starch
steps:
  - fr: Dissolvez le cube de bouillon dans l’eau et faites-y gonfler les protéines de soja 10 min. Égouttez-les en gardant le liquide.
    en: Dissolve the stock cube in the water and let the soya chunks swell in it for 10 min. Drain them, keeping the liquid.
  - fr: Faites-les revenir 6 min dans l’huile avec l’oignon et les carottes.
    en: Fry them with the onion and carrots in the oil for 6 min.
  - fr: Ajoutez les tomates et le liquide gardé, et laissez mijoter 16 min, jusqu’à ce que les carottes soient tendres.
    en: Add the tomatoes and the saved liquid, and simmer for 16 min, until the carrots are tender.
  - fr: Pendant ce temps, tournez le tiers de la farine de maïs dans l’eau jusqu’aux premiers bouillons, couvrez 14 min, puis épaississez le sadza avec le reste.
    en: Meanwhile, stir a third of the maize flour in the water until it starts to boil, cover for 14 min, then thicken the sadza with the rest.
    for_starch: true
