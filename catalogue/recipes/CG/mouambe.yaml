title: {fr: Viande fumée à la mouambe, en: Smoked beef in mouambe}
aliases: [mwamba nguba, viande boucanée à la pâte d’arachide]
summary:
  fr: Viande boucanée attendrie dans une sauce d’arachide, le goût du village que l’on rapporte en ville.
  en: Smoke-dried meat softened in peanut sauce, the taste of the village carried back to town.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cd-fufu-de-manioc, dish: {fr: Viande fumée à la mouambe, en: Smoked beef in mouambe}, alternatives: [cd-chikwangue, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: creamy brown orange, toppings: [meat dark_brown]}
ingredients:
  - 400 g smoked_beef
  - 130 g peanut_paste
  - 1 onion | haché | chopped
  - 2 tomato | concassées | chopped
  - 2 bay_leaf
  - 1 scotch_bonnet optional
  - 1.1 l water
  - 320 g cassava_flour for_starch
  - salt
steps:
  - fr: Ébouillantez le bœuf fumé 10 min et grattez la suie. Coupez-le en morceaux.
    en: Scald the smoked beef for 10 min and scrape off any soot. Cut it into pieces.
  - fr: Faites-le mijoter 1 h dans l’eau mesurée avec l’oignon, les tomates et le laurier.
    en: Simmer it for 1 h in the measured water with the onion, tomatoes and bay leaves.
  - fr: Liez avec la pâte d’arachide, ajoutez le piment entier et laissez cuire 25 min, jusqu’à ce que la surface brille. Retirez le piment et salez en dernier.
    en: Thicken with the peanut butter, add the whole Scotch bonnet and cook for 25 min, until the surface glistens. Remove the chilli and add salt last.
  - fr: Pendant ce temps, versez la farine de manioc d’un coup dans une fois et demie son volume d’eau bouillante et écrasez-la 8 min au bâton sur feu doux. Servez ce foufou avec la sauce.
    en: Meanwhile, pour the cassava flour all at once into one and a half times its volume of boiling water and mash it with a stick for 8 min over low heat. Serve this foufou with the sauce.
    for_starch: true
