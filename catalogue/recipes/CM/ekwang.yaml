title: {fr: Ekwang, en: Ekwang}
aliases: [ekpang]
summary:
  fr: Petits rouleaux de macabo râpé dans leurs feuilles, mijotés à l’huile rouge, que l’on roule en famille dans le Sud-Ouest.
  en: Little rolls of grated cocoyam in their leaves, stewed in red oil and wrapped by the whole family in the South-West.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
art: {vessel: pot, plating: pool, sauce: chunky orange red, toppings: [roll dark_green, smoked_fish]}
ingredients:
  - 1.6 kg cocoyam
  - 400 g taro_leaves | jeunes | young
  - 350 g smoked_fish | sans arêtes | boned
  - 50 g ground_crayfish
  - 1 onion
  - 4 clove garlic
  - 20 g ginger
  - 3 country_onion
  - 1 scotch_bonnet optional
  - 200 ml palm_oil
  - 1 l water
  - 1 tsp salt | pour le macabo | for the cocoyam
  - 1 tsp salt | pour la sauce | for the sauce
steps:
  - fr: "Avec des gants, épluchez le macabo et râpez-le en pâte fine. Salez sans goûter : cru, il irrite la gorge."
    en: Wearing gloves, peel the cocoyam and grate it to a fine paste. Salt it without tasting, as it irritates the throat when raw.
  - fr: Déchirez les feuilles de taro en morceaux grands comme la main et roulez dans chacun un doigt de pâte, bien serré.
    en: Tear the taro leaves into hand-sized pieces and roll a finger of paste tightly in each.
  - fr: Graissez une marmite d’un peu d’huile de palme et rangez-y les rouleaux en couches croisées, en laissant un trou au centre.
    en: Grease a pot with a little of the palm oil and stack the rolls criss-cross, leaving a hole in the middle.
  - fr: Versez la moitié de l’eau, bouillante, dans le trou. Couvrez et cuisez 15 min pour raffermir les rouleaux.
    en: Pour half the water, boiling, into the hole. Cover and cook for 15 min to set the rolls.
  - fr: Mixez l’oignon, l’ail, le gingembre, les graines de rondelle et le piment avec le reste d’eau. Ajoutez-les avec le poisson fumé émietté, la poudre de crevettes, le reste d’huile et le reste du sel.
    en: Blend the onion, garlic, ginger, country onion and Scotch bonnet with the remaining water. Add with the flaked smoked fish, ground crayfish, remaining oil and remaining salt.
  - fr: Laissez mijoter 1 h à feu doux. Ne remuez, délicatement, qu’à la fin, quand feuilles et macabo sont tout à fait tendres.
    en: Simmer for 1 h over low heat. Stir, gently, only at the end, when leaves and cocoyam are completely tender.
