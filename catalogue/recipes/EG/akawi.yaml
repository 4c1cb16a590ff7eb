title: {fr: Tagen akawi, en: Tagen akawi}
aliases: [queue de bœuf aux oignons, طاجن عكاوي]
summary:
  fr: Queue de bœuf et petits oignons confits au four, le plat de fête des restaurants du vieux Caire.
  en: Oxtail and small onions slow-baked in clay, the treat of old Cairo restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 220
festive: true
frequency: rare
keeps: 3
freezes: true
goes_with: [eg-salata-baladi, eg-salatet-tahina]
starch: {side: eg-pain-baladi, dish: {fr: Tagen akawi, en: Tagen akawi}, alternatives: [eg-roz-bil-shareya, eg-roz-abyad]}
art: {vessel: clay, plating: pool, sauce: onion dark_brown, toppings: [meat, onion gold, chilli green]}
ingredients:
  - 1.2 kg oxtail | en tronçons | in sections
  - 14 shallot | entières | whole
  - 6 clove garlic
  - 2 tomato | concassées | chopped
  - 1 green_chilli optional
  - 2 tsp baharat
  - 1 tbsp ghee
  - 5 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Faites brunir la queue de bœuf 10 min dans le ghee, couvrez-la d’eau et laissez-la frémir 2 h.
    en: Brown the oxtail in the ghee for 10 min, cover with water and simmer for 2 h.
  - fr: Prélevez un peu de gras à la surface et faites-y dorer les échalotes et l’ail 8 min.
    en: Skim a little fat from the surface and brown the shallots and garlic in it for 8 min.
  - fr: Réunissez le tout dans un plat en terre avec les tomates, le piment, le baharat, du sel et du bouillon dégraissé à mi-hauteur.
    en: Put it all in a clay dish with the tomatoes, chilli, baharat, salt and degreased broth to come halfway up.
  - fr: Enfournez 1 h à 180 °C (four préchauffé), jusqu’à ce que la sauce colle aux lèvres.
    en: Bake in a preheated oven at 180 °C for 1 h, until the sauce is sticky on the lips.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
