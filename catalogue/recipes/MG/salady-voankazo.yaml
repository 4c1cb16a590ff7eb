title: {fr: Salady voankazo, en: Salady voankazo}
aliases: [salade de fruits à la vanille]
summary:
  fr: Fruits de saison dans un sirop à la vanille de la Sava, pour finir un repas de fête.
  en: Seasonal fruit in a syrup of Sava vanilla, to end a festive meal.
type: dessert
servings: 6
minutes: 80
frequency: sometimes
occasions: [christmas]
keeps: 1
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [fruit_cubes yellow, fruit_cubes orange, banana]}
ingredients:
  - 0.5 pineapple
  - 1 mango
  - 2 orange
  - 2 banana
  - 1 vanilla_pod
  - 50 g sugar
  - 120 ml water
  - 0.5 lime
steps:
  - fr: Fendez et grattez la vanille et faites-la bouillir 3 min avec l’eau et le sucre. Ajoutez le jus du citron vert.
    en: Split and scrape the vanilla pod and boil it with the water and sugar for 3 min. Add the lime juice.
  - fr: Coupez en cubes l’ananas, la mangue et les oranges et versez dessus le sirop chaud.
    en: Cube the pineapple, mango and oranges and pour the hot syrup over them.
  - fr: Laissez 1 h au frais et tranchez-y les bananes à la dernière minute.
    en: Leave in the fridge for 1 h and slice in the bananas at the last minute.
