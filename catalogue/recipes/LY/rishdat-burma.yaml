title: {fr: Rishdat burma, en: Rishdat burma}
aliases: [rishta burma, رشدة برمة]
summary:
  fr: Nouilles fraîches bouillies avec lentilles, pois chiches et fenugrec, la marmite des jours de pluie, ici sans la viande séchée habituelle.
  en: Fresh noodles boiled with lentils, chickpeas and fenugreek, the pot for rainy days, here without the usual dried meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: crown, base: noodles rust, toppings: [chickpeas, beans brown]}
ingredients:
  - 260 g wheat_flour
  - 90 g lentils
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 1 onion | haché | chopped
  - 3 tbsp tomato_paste
  - 2 tsp fenugreek | en graines | seeds
  - 1 tsp turmeric
  - 0.5 tsp chilli_powder optional
  - 3 clove garlic | écrasé | crushed
  - 3 tbsp olive_oil
  - 1.8 l water | pour la sauce | for the sauce
  - 0.5 tsp salt | pour la pâte | for the dough
  - 1 tsp salt | pour le bouillon | for the broth
steps:
  - fr: Dorez l’oignon 6 min dans l’huile avec le fenugrec. Ajoutez concentré de tomate, curcuma, piment, lentilles et eau, et cuisez 35 min.
    en: Brown the onion in the oil with the fenugreek for 6 min. Add the tomato purée, turmeric, chilli powder, lentils and water, and cook for 35 min.
  - fr: Pendant ce temps, faites une pâte dure avec la farine, du sel et la moitié de son poids d’eau. Laissez-la 15 min, abaissez-la, farinez-la, pliez-la et tranchez-la en rubans courts.
    en: Meanwhile, make a stiff dough with the flour, salt and half its weight of water. Rest it for 15 min, roll it out, flour it, fold it and slice into short ribbons.
  - fr: Salez le bouillon, ajoutez les pois chiches et secouez-y les rubans. Faites bouillir 8 min, jusqu’à ce qu’ils remontent et l’épaississent.
    en: Season the broth, add the chickpeas and shake in the ribbons. Boil for 8 min, until they rise and thicken it.
  - fr: Incorporez l’ail cru juste avant de servir.
    en: Stir in the raw garlic just before serving.
