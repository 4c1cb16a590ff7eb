title: {fr: Kamba wa nazi, en: Kamba wa nazi}
aliases: [mchuzi wa kamba]
summary:
  fr: Crevettes pochées dans une sauce au coco, un dîner de la côte swahilie.
  en: Prawns poached in coconut sauce, a dinner from the Swahili coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: rare
keeps: 1
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Kamba wa nazi, en: Kamba wa nazi}, alternatives: [tz-wali-wa-nazi, ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy orange, toppings: [prawn, lime]}
ingredients:
  - 300 g basmati_rice for_starch
  - 1 onion | haché fin | finely chopped
  - 1 tbsp vegetable_oil
  - 3 clove garlic | pilé | crushed
  - 2 tomato | râpées | grated
  - 0.5 tsp turmeric
  - 250 ml coconut_milk
  - 600 g prawns | à décortiquer | to be peeled
  - 1 lime
  - salt
steps:
  - fr: Couvrez le riz d’un doigt d’eau salée, cuisez-le 12 min à feu doux et laissez-le attendre sous son couvercle.
    en: Cover the rice with a finger of salted water, cook over low heat for 12 min and let it wait under its lid.
    for_starch: true
  - fr: Faites fondre l’oignon dans l’huile, puis l’ail, les tomates et le curcuma, 9 min en tout.
    en: Soften the onion in the oil, then the garlic, tomatoes and turmeric, 9 min in all.
  - fr: Ajoutez le lait de coco, salez et, au premier frémissement, pochez-y les crevettes décortiquées 4 min, jusqu’à ce qu’elles soient roses et opaques.
    en: Add the coconut milk, season and, at the first simmer, poach the peeled prawns for 4 min, until pink and opaque.
  - fr: Pressez le citron vert hors du feu.
    en: Squeeze in the lime off the heat.
