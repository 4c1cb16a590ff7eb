title: {fr: Kajaik, en: Kajaik}
aliases: [kejeik]
summary:
  fr: Ragoût de poisson du Nil séché au soleil, mangé avec une pâte de sorgho pendant la saison sèche.
  en: A stew of sun-dried Nile fish, eaten with stiff sorghum porridge through the dry season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 2
freezes: true
starch: {side: sd-asida, dish: {fr: Kajaik, en: Kajaik}, alternatives: [ss-asida, sd-kisra]}
art: {vessel: calabash, plating: beside, base: ball tan, sauce: smooth brown, toppings: [smoked_fish]}
ingredients:
  - 200 g dried_fish
  - 2 onion | hachés | chopped
  - 2 tomato | hachées | chopped
  - 2 tbsp vegetable_oil
  - 2 tbsp dried_okra | en poudre | powdered
  - 0.5 tsp chilli_powder optional
  - 320 g sorghum_flour for_starch
  - salt
steps:
  - fr: Ramollissez le poisson séché 30 min dans de l’eau chaude, lavez-le et ôtez les grosses arêtes.
    en: Soften the dried fish in hot water for 30 min, wash it and pull out the large bones.
  - fr: Faites brunir les oignons 10 min dans l’huile. Ajoutez les tomates, le piment et le poisson, couvrez d’eau et faites mijoter 30 min.
    en: Brown the onions in the oil for 10 min. Add the tomatoes, chilli and fish, cover with water and simmer for 30 min.
  - fr: Pendant ce temps, jetez la farine de sorgho par poignées dans deux fois son volume d’eau bouillante et travaillez-la 15 min au bâton.
    en: Meanwhile, throw the sorghum flour by handfuls into twice its volume of boiling water and work it with a stick for 15 min.
    for_starch: true
  - fr: Épaississez la sauce 5 min avec le gombo séché et goûtez avant de saler.
    en: Thicken the sauce with the dried okra for 5 min and taste before adding salt.
  - fr: Servez la sauce contre la pâte de sorgho.
    en: Serve the sauce against the sorghum porridge.
    for_starch: true
