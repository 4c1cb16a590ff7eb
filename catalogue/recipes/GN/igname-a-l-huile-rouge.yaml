title: {fr: Igname à l’huile rouge, en: Yam with red oil and soumbara}
summary:
  fr: Tranches d’igname nouvelle bouillies et sauce au soumbara, mangées à toute heure en Haute-Guinée au moment de la récolte.
  en: Boiled slices of new yam with a soumbara dressing, eaten at any hour in Upper Guinea at harvest time.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
starch: {side: ci-igname-nature, dish: {fr: Sauce à l’huile rouge et au soumbara, en: Red oil and soumbara sauce}, alternatives: [cm-manioc-bouilli, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: onion rust red, toppings: [chilli]}
ingredients:
  - 1.2 kg yam for_starch
  - 4 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 2 tbsp soumbala | pilé | pounded
  - 2 bird_chilli optional | pilés | pounded
  - salt
steps:
  - fr: Tranchez l’igname de l’épaisseur d’un doigt, pelez chaque tranche et faites bouillir 20 min à l’eau salée.
    en: Slice the yam a finger thick, peel each slice and boil in salted water for 20 min.
    for_starch: true
  - fr: Laissez confire les oignons 10 min dans l’huile de palme à feu doux. Ajoutez le soumbala, les piments, du sel et un peu d’eau, et laissez cuire 3 min.
    en: Let the onions soften in the palm oil over low heat for 10 min. Add the locust beans, chillies, salt and a little water, and cook for 3 min.
  - fr: Égouttez l’igname quand elle est farineuse et trempez-la dans la sauce, morceau par morceau.
    en: Drain the yam when floury and dip it in the sauce piece by piece.
    for_starch: true
