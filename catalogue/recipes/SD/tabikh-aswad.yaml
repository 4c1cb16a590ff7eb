title: {fr: Tabikh aswad, en: Tabeekh aswad}
aliases: [طبيخ أسود]
summary:
  fr: Aubergines dorées puis fondues dans une sauce tomate à la viande hachée, un déjeuner économique.
  en: Aubergines browned, then melted into a tomato and mince sauce, a thrifty lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Tabikh aswad, en: Tabeekh aswad}, alternatives: [sd-kisra]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: minced red orange, toppings: [aubergine]}
ingredients:
  - 3 aubergine | pelées, en gros cubes | peeled, in large cubes
  - 5 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 200 g minced_beef
  - 3 tbsp tomato_paste
  - 350 ml water
  - 3 clove garlic | pilées | crushed
  - 1 tsp ground_coriander
  - 5 pita for_starch
  - salt
steps:
  - fr: Faites sauter les aubergines 12 min à feu vif dans les deux tiers de l’huile et débarrassez-les.
    en: Sauté the aubergines over high heat for 12 min in two thirds of the oil and tip them out.
  - fr: Avec le reste d’huile, faites revenir les oignons et le bœuf haché 12 min, en défaisant la viande.
    en: With the rest of the oil, fry the onions and minced beef for 12 min, breaking up the meat.
  - fr: Ajoutez le concentré de tomate, l’eau, du sel et les aubergines. Couvrez et laissez compoter 20 min.
    en: Add the tomato purée, water, salt and aubergines. Cover and let it stew for 20 min.
  - fr: Quand elles s’affaissent dans la sauce, incorporez l’ail et la coriandre.
    en: When they slump into the sauce, fold in the garlic and coriander.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
