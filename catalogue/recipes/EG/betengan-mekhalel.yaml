title: {fr: Betengan mekhallel, en: Betengan mekhalel}
aliases: [aubergines marinées à l’ail, باذنجان مخلل, بتنجان مخلل]
summary:
  fr: Petites aubergines fendues et bourrées d’ail pimenté, pour ouvrir l’appétit à côté du foul.
  en: Small aubergines slit and packed with garlic and chilli, to whet the appetite beside ful.
type: side
servings: 6
minutes: 210
frequency: everyday
keeps: 3
art: {vessel: enamel, plating: pile, toppings: [stuffed_vegetable purple, chilli]}
ingredients:
  - 700 g aubergine | petites | small
  - 8 clove garlic
  - 2 red_chilli
  - 0.5 red_pepper
  - 2 tsp cumin
  - 5 tbsp vinegar
  - 2 tbsp vegetable_oil
  - 1.5 tsp salt
steps:
  - fr: Faites bouillir les aubergines entières 12 min, jusqu’à ce qu’elles cèdent sans s’écraser, et laissez-les refroidir.
    en: Boil the whole aubergines for 12 min, until they give without collapsing, and let them cool.
  - fr: Broyez l’ail, les piments, le poivron, le cumin et le sel avec la moitié du vinaigre.
    en: Grind the garlic, chillies, pepper, cumin and salt with half the vinegar.
  - fr: Fendez les aubergines, farcissez-les et arrosez d’huile et du reste de vinaigre.
    en: Slit the aubergines, stuff them and pour on the oil and remaining vinegar.
  - fr: Réservez 3 h au réfrigérateur, où elles se gardent trois jours.
    en: Leave for 3 h in the fridge, where they keep for three days.
