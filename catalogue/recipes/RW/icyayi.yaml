title: {fr: Icyayi, en: Icyayi}
aliases: [thé africain, African tea]
summary:
  fr: Thé des collines bouilli dans le lait avec gingembre et citronnelle, offert à tout visiteur.
  en: Hill-grown tea boiled in milk with ginger and lemongrass, offered to every visitor.
type: drink
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy beige}
ingredients:
  - 700 ml milk
  - 300 ml water
  - 4 tsp black_tea
  - 25 g ginger
  - 1 lemongrass
  - 3 tbsp sugar
steps:
  - fr: Faites bouillir l’eau 5 min avec le gingembre râpé et la citronnelle.
    en: Boil the water for 5 min with the grated ginger and lemongrass.
  - fr: Ajoutez le lait et le thé noir, et retirez du feu dès que la mousse monte.
    en: Add the milk and black tea, and pull off the heat as soon as the foam climbs.
  - fr: Laissez infuser 3 min avec le sucre, puis filtrez dans un thermos.
    en: Steep for 3 min with the sugar, then strain into a flask.
