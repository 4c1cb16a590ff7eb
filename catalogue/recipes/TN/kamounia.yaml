title: {fr: Kamounia, en: Kamounia}
aliases: [kammounia, kamouniya, كمونية]
summary:
  fr: Ragoût de bœuf et de foie où le cumin, ajouté à la fin, domine tout, pour un déjeuner d’hiver.
  en: A beef and liver stew ruled by cumin added at the end, for a winter lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Kamounia, en: Kamounia}, alternatives: [ma-pain-rond]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: smooth rust orange, toppings: [meat dark_brown], finish: herbs}
ingredients:
  - 350 g beef | en petits cubes | in small cubes
  - 250 g beef_liver | en cubes | cubed
  - 5 clove garlic | pilé | pounded
  - 3 tbsp tomato_paste
  - 2 tsp harissa optional
  - 4 tsp cumin
  - 4 tbsp olive_oil
  - 650 ml water
  - 0.5 bunch parsley | haché | chopped
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Saisissez le bœuf 6 min dans l’huile. Ajoutez le concentré de tomate, la harissa et la moitié de l’ail, et laissez foncer 4 min.
    en: Sear the beef in the oil for 6 min. Add the tomato purée, harissa and half the garlic, and let it darken for 4 min.
  - fr: Ajoutez l’eau, salez et faites mijoter 1 h à couvert.
    en: Add the water, season and simmer, covered, for 1 h.
  - fr: Ajoutez le foie pour 12 min, puis le cumin et le reste d’ail pour 5 min, jusqu’à ce que la sauce soit courte.
    en: Add the liver for 12 min, then the cumin and remaining garlic for 5 min, until the sauce is thick.
  - fr: Parsemez de persil une fois le feu éteint.
    en: Scatter with the parsley once the heat is off.
  - fr: Mettez la baguette sur la table pour saucer.
    en: Put the baguette on the table for mopping up.
    for_starch: true
