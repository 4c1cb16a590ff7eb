title: {fr: Makrouna au thon, en: Spicy tuna spaghetti}
aliases: [makrouna bel thon, مقرونة بالتن]
summary:
  fr: Spaghettis à la harissa, au thon et aux câpres, le dîner de dépannage de tous les foyers.
  en: Spaghetti with harissa, tuna and capers, every household’s fallback dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
goes_with: [tn-slata-tounsia]
art: {vessel: enamel, plating: crown, base: noodles red, toppings: [chilli green, olive]}
ingredients:
  - 340 g spaghetti
  - 1.5 tin tinned_tuna
  - 90 g tomato_paste
  - 4 clove garlic | pilé | pounded
  - 2 tsp harissa optional
  - 2 tsp tabil
  - 1 tbsp capers optional
  - 2.5 tbsp olive_oil
  - 350 ml water
  - salt
steps:
  - fr: Faites frire le concentré de tomate 3 min dans l’huile avec l’ail, la harissa et le tabil. Détendez avec l’eau et laissez mijoter 14 min.
    en: Fry the tomato purée in the oil for 3 min with the garlic, harissa and tabil. Loosen with the water and simmer for 14 min.
  - fr: Pendant ce temps, cuisez les spaghettis 9 min dans une grande casserole d’eau salée.
    en: Meanwhile, cook the spaghetti for 9 min in a large pan of salted water.
  - fr: Ajoutez le thon et les câpres à la sauce, puis les pâtes, et tournez 1 min sur le feu pour bien les teinter.
    en: Add the tuna and capers to the sauce, then the pasta, and stir over the heat for 1 min to colour it well.
