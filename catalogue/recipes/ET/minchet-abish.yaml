title: {fr: Minchet abish, en: Minchet abish}
aliases: [minchet abesh]
summary:
  fr: Bœuf haché mijoté au fenugrec, présent sur tous les buffets de mariage.
  en: Minced beef simmered with fenugreek, found on every wedding buffet.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Minchet abish, en: Minchet abish}, alternatives: [et-injera, et-dabo]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: minced crimson orange, toppings: [cheese]}
ingredients:
  - 450 g minced_beef
  - 3 red_onion | hachés | chopped
  - 2 tbsp niter_kibbeh
  - 1 tsp fenugreek | moulu | ground
  - 2 tbsp berbere
  - 3 clove garlic | pilé | crushed
  - 400 ml water
  - 1 tbsp shiro_powder
  - 100 g fresh_cheese optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Égrenez le bœuf haché dans une poêle sèche, 8 min à feu vif, jusqu’à ce qu’il soit brun et sableux.
    en: Break up the minced beef in a dry pan over high heat for 8 min, until brown and crumbly.
  - fr: Dans une cocotte, cuisez les oignons 12 min avec le niter kibbeh, puis 2 min avec le fenugrec, le berbéré et l’ail.
    en: In a pot, cook the onions in the niter kibbeh for 12 min, then for 2 min with the fenugreek, berbere and garlic.
  - fr: Ajoutez la viande, l’eau et du sel, saupoudrez de poudre de shiro pour lier et laissez réduire 25 min à feu doux.
    en: Add the meat, water and salt, sprinkle in the shiro powder to bind and reduce over low heat for 25 min.
  - fr: Servez avec le fromage frais, qui adoucit le piquant.
    en: Serve with the fresh cheese to tame the heat.
  - fr: Dressez sur les injeras.
    en: Spoon onto the injera.
    for_starch: true
