title: {fr: Enkulal be siga, en: Enkulal be siga}
aliases: [inkulal besiga, œufs à la viande]
summary:
  fr: Bœuf rissolé au beurre épicé puis lié aux œufs, servi du matin au soir les jours sans jeûne.
  en: Beef browned in spiced butter then bound with eggs, served from morning to night on non-fasting days.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
starch: {side: et-injera-achetee, dish: {fr: Enkulal be siga, en: Enkulal be siga}, alternatives: [et-injera, et-dabo]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: minced gold, toppings: [chilli green]}
ingredients:
  - 300 g minced_beef
  - 6 egg
  - 1 red_onion
  - 2 green_chilli optional
  - 2 tbsp niter_kibbeh
  - 2 tsp berbere optional
  - 1 sprig rosemary
  - 4 injera for_starch
  - salt
steps:
  - fr: Hachez l’oignon rouge et faites-le suer 4 min dans le niter kibbeh. Épépinez et émincez les piments.
    en: Chop the red onion and sweat it in the niter kibbeh for 4 min. Deseed and slice the chillies.
  - fr: Ajoutez le bœuf haché et le romarin, et faites rissoler 8 min à feu vif, jusqu’à ce que la viande crépite.
    en: Add the minced beef and rosemary, and fry for 8 min over high heat, until the meat crackles.
  - fr: Retirez le romarin, baissez le feu et ajoutez le berbéré. Versez les œufs battus et salés, et remuez 3 min, jusqu’à ce qu’ils prennent autour de la viande.
    en: Remove the rosemary, lower the heat and add the berbere. Pour in the beaten, salted eggs and stir for 3 min, until they set around the meat.
  - fr: Mêlez-y les piments, qui restent croquants.
    en: Fold in the chillies, which stay crunchy.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
