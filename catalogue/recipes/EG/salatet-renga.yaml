title: {fr: Salatet renga, en: Salatet renga}
aliases: [salade de hareng fumé, سلطة رنجة]
summary:
  fr: Hareng fumé effeuillé au tahini et aux oignons verts, le pique-nique de Cham el-Nessim.
  en: Flaked smoked herring with tahini and spring onions, the picnic of Sham el-Nessim.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
occasions: [eid_fitr, easter]
keeps: 1
starch: {side: eg-pain-baladi, dish: {fr: Salatet renga, en: Salatet renga}, alternatives: [et-dabo]}
art: {vessel: plate, plating: pool, base: salad tan, toppings: [smoked_fish, onion, tomato, lime]}
ingredients:
  - 350 g smoked_fish | hareng | herring
  - 1 bunch spring_onion
  - 1 green_pepper
  - 2 tomato
  - 3 tbsp tahini
  - 3 lime
  - 4 pita for_starch | ou pain baladi | or baladi bread
steps:
  - fr: Passez le poisson fumé 4 min par face sous le gril, jusqu’à ce que la peau se soulève et qu’il soit brûlant.
    en: Grill the smoked fish for 4 min a side, until the skin lifts and it is piping hot.
  - fr: Effeuillez la chair en retirant toutes les arêtes.
    en: Flake the flesh, picking out all the bones.
  - fr: Émincez les oignons verts, le poivron et les tomates et mêlez-les au poisson avec le tahini battu dans le jus des citrons verts.
    en: Chop the spring onions, pepper and tomatoes and toss with the fish and the tahini beaten into the lime juice.
  - fr: Servez sans ajouter de sel.
    en: Serve without adding salt.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
