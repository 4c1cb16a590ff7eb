title: {fr: Sauce longue, en: Tankoul}
aliases: [tan koul, long sauce]
summary:
  fr: La sauce très filante des Sara du Sud, au poisson fumé ; l’écorce de nkui remplace ici les tiges gluantes du pays.
  en: The very stretchy smoked fish sauce of the Sara in the south; nkui bark stands in here for the local slippery stems.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
occasions: [ceremony]
keeps: 0
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce longue, en: Tankoul}, alternatives: [td-boule-de-mil, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: smooth khaki, toppings: [smoked_fish]}
ingredients:
  - 250 g smoked_catfish
  - 2 african_aubergine | en dés | diced
  - 1 onion | haché | chopped
  - 1 tbsp soumbala
  - 0.5 tsp chilli_powder optional
  - 500 ml water | pour le poisson | for the fish
  - 150 g nkui_bark
  - 500 ml water | pour l’écorce | for the bark
  - 1 pinch potash | natron | natron
  - 1 tbsp shea_butter
  - 340 g sorghum_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Ébouillantez le silure fumé, puis ôtez sa peau et ses arêtes.
    en: Scald the smoked catfish, then take off its skin and pick out the bones.
  - fr: Mettez-le dans son eau avec les aubergines africaines, l’oignon, le soumbala, le piment et du sel. Laissez mijoter 35 min à feu doux, jusqu’à ce qu’il ne reste qu’un fond de bouillon.
    en: Put it in its water with the African aubergines, onion, locust beans, chilli powder and salt. Simmer on low heat for 35 min, until only a little broth is left.
  - fr: Pendant ce temps, lavez l’écorce de nkui et faites-la frémir 15 min dans son eau avec la potasse. Laissez tiédir jusqu’à pouvoir y tenir la main.
    en: Meanwhile, wash the nkui bark and simmer it in its water with the potash for 15 min. Let it cool until you can hold your hand in it.
  - fr: Les mains bien lavées, pressez et frottez l’écorce 10 min dans ce liquide, jusqu’à ce qu’il s’étire en longs fils. Retirez toutes les fibres.
    en: With well-washed hands, squeeze and rub the bark in this liquid for 10 min, until it draws into long threads. Remove all the fibres.
  - fr: Versez la farine de sorgho dans son eau bouillante et remuez 15 min à feu doux, jusqu’à obtenir une boule ferme. Gardez-la couverte.
    en: Pour the sorghum flour into its boiling water and stir on low heat for 15 min, to a firm boule. Keep it covered.
    for_starch: true
  - fr: Battez le gel avec le poisson et son bouillon, et chauffez 3 min à feu doux sans faire bouillir. Arrosez du beurre de karité fondu et servez aussitôt.
    en: Beat the gel into the fish and its broth, and heat gently for 3 min without boiling. Drizzle with the melted shea butter and serve at once.
