title: {fr: Salade de fruits au bissap, en: Fruit salad in bissap syrup}
summary:
  fr: Mangue, papaye et melon dans un sirop d’hibiscus, servis glacés après le déjeuner des invités.
  en: Mango, papaya and melon in hibiscus syrup, served cold after a lunch for guests.
type: dessert
servings: 6
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, sauce: clear crimson, toppings: [fruit_cubes orange, banana, mint]}
ingredients:
  - 10 g dried_hibiscus
  - 200 ml water
  - 50 g sugar
  - 1 mango
  - 0.5 papaya
  - 0.5 melon
  - 2 banana
  - 3 sprig mint optional
steps:
  - fr: Faites bouillir l’eau, le sucre et l’hibiscus rincé 5 min. Filtrez et laissez refroidir 15 min.
    en: Boil the water, sugar and rinsed hibiscus for 5 min. Strain and cool for 15 min.
  - fr: Coupez la mangue, la papaye et le melon en cubes, baignez-les de sirop et mettez 30 min au froid.
    en: Cube the mango, papaya and melon, bathe them in the syrup and chill for 30 min.
  - fr: Ajoutez les bananes tranchées et les feuilles de menthe au moment de servir.
    en: Add the sliced bananas and mint leaves as you serve.
