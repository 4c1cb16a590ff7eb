title: {fr: Couscous rouge aux légumes, en: Red vegetable couscous}
aliases: [kosksi bel khodra, كسكسي بالخضرة]
summary:
  fr: Le couscous sans viande de la semaine, relevé d’ail et de harissa.
  en: The meatless weekday couscous, sharpened with garlic and harissa.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
goes_with: [tn-torchi, ma-lben]
art: {vessel: enamel, plating: crown, base: couscous rust, toppings: [carrot, courgette, potato, cabbage]}
ingredients:
  - 290 g couscous
  - 1 onion | émincé | sliced
  - 3 carrot | fendues | split
  - 2 potato | en quartiers | quartered
  - 2 courgette | en tronçons | in lengths
  - 250 g cabbage | en quartiers | in wedges
  - 4 clove garlic | pilé | pounded
  - 3 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp tabil
  - 3 tbsp olive_oil
  - 1.2 l water
  - salt
steps:
  - fr: Laissez grésiller 7 min l’oignon, le concentré de tomate, la harissa et le tabil dans l’huile, jusqu’à ce qu’elle rougisse.
    en: Sizzle the onion, tomato purée, harissa and tabil in the oil for 7 min, until it turns red.
  - fr: Ajoutez carottes, chou, eau et sel. Dès l’ébullition, installez le panier de couscous humecté pour 15 min.
    en: Add the carrots, cabbage, water and salt. As soon as it boils, fit on the basket of dampened couscous for 15 min.
  - fr: Glissez pommes de terre, courgettes et ail dans la sauce, remuez la graine et comptez encore 20 min.
    en: Slip the potatoes, courgettes and garlic into the sauce, stir the grains and allow another 20 min.
  - fr: Arrosez le couscous de sauce à hauteur, attendez 8 min qu’il l’absorbe et rangez les légumes dessus.
    en: Ladle on sauce until level with the couscous, wait 8 min for it to soak in and arrange the vegetables on top.
