title: {fr: Bariis iskukaris, en: Bariis iskukaris}
aliases: [isku dhex karis, riz somalien]
summary:
  fr: Riz épicé cuit avec la chèvre, couvert d’oignons aux raisins et mangé avec une banane les jours de fête.
  en: Spiced rice cooked with goat, topped with onions and raisins and eaten with a banana on feast days.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 125
festive: true
frequency: everyday
occasions: [friday, eid_fitr, eid_adha, ceremony]
keeps: 1
goes_with: [so-basbaas]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [meat, raisin, onion gold, banana]}
ingredients:
  - 1 kg goat | en morceaux | in pieces
  - 500 g basmati_rice
  - 3 onion | émincés | sliced
  - 5 clove garlic | pilées | crushed
  - 3 tomato | hachées | chopped
  - 2 tbsp xawaash
  - 1 pinch saffron optional
  - 60 g raisins optional
  - 5 tbsp vegetable_oil
  - 3 banana optional
  - salt
steps:
  - fr: Faites bouillir la viande de chèvre 1 h 15 dans de l’eau salée. Égouttez-la et gardez le bouillon.
    en: Boil the goat in salted water for 1 h 15. Drain it and keep the broth.
  - fr: Dorez les deux tiers des oignons et la viande 10 min dans presque toute l’huile, puis ajoutez l’ail, le xawaash et les tomates et cuisez 5 min.
    en: Brown two thirds of the onions and the meat in most of the oil for 10 min, then add the garlic, xawaash and tomatoes and cook for 5 min.
  - fr: Versez le riz lavé, une fois et demie son volume de bouillon et le safran. Fermez et laissez 20 min à feu très doux.
    en: Add the washed rice, one and a half times its volume of broth and the saffron. Seal and leave on very low heat for 20 min.
  - fr: Pendant ce temps, faites fondre le reste d’oignon dans l’huile restante et faites-y gonfler les raisins secs.
    en: Meanwhile, soften the remaining onion in the rest of the oil and puff the raisins in it.
  - fr: Renversez le riz sur un plateau, garnissez et entourez des bananes.
    en: Turn the rice onto a platter, garnish and surround with the bananas.
