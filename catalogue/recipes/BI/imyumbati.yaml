title: {fr: Manioc aux haricots, en: Cassava with beans}
aliases: [imyumbati n’ibiharage]
summary:
  fr: Manioc doux et haricots mijotés avec des poireaux, un repas courant des campagnes burundaises.
  en: Sweet cassava and beans simmered with leeks, a common meal in the Burundian countryside.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
art: {vessel: pot, plating: pool, sauce: beans brown, toppings: [cassava], finish: herbs}
ingredients:
  - 850 g cassava
  - 2 tin tinned_kidney_beans
  - 2 leek
  - 2 tbsp palm_oil
  - 300 ml water
  - salt
steps:
  - fr: Pelez le manioc, enlevez la fibre du cœur, coupez-le en bûchettes et faites-le bouillir 25 min. Jetez cette eau.
    en: Peel the cassava, take out the core, cut it into short logs and boil for 25 min. Throw that water away.
  - fr: Faites tomber les poireaux émincés 5 min dans l’huile de palme.
    en: Wilt the sliced leeks in the palm oil for 5 min.
  - fr: Ajoutez les haricots égouttés, le manioc, l’eau mesurée et du sel.
    en: Add the drained beans, cassava, measured water and salt.
  - fr: Laissez mijoter 12 min, jusqu’à ce que le manioc se teinte de rouge et commence à se défaire.
    en: Simmer for 12 min, until the cassava is tinged red and starts to break up.
