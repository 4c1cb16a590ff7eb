title: {fr: Messaqaa, en: Mesakaa}
aliases: [mesa’a’ah, moussaka égyptienne, مسقعة]
summary:
  fr: Aubergines et poivrons frits dans une sauce tomate à l’ail et au vinaigre, la version sans viande, aussi bonne tiède que froide.
  en: Fried aubergines and peppers in a garlic and vinegar tomato sauce, the meatless version, as good warm as cold.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Messaqaa, en: Mesakaa}, alternatives: [eg-roz-bil-shareya]}
art: {vessel: clay, plating: pool, sauce: chunky red gold, toppings: [aubergine, pepper green, chilli green]}
ingredients:
  - 3 aubergine | en rondelles | sliced
  - 2 green_pepper | en larges lanières | in wide strips
  - 1 green_chilli optional | fendu | slit
  - 5 tomato | mixées | blended
  - 6 clove garlic | pilées | crushed
  - 2 tbsp vinegar
  - 1 tsp cumin
  - 500 ml vegetable_oil for_frying
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Faites frire les aubergines bien sèches dans l’huile à 180 °C, 5 min par fournée, puis les poivrons et le piment 2 min. Épongez-les.
    en: Fry the well-dried aubergines in the oil at 180 °C, 5 min per batch, then the peppers and chilli for 2 min. Blot them.
  - fr: Faites blondir l’ail dans un peu de cette huile, déglacez au vinaigre et ajoutez les tomates, le cumin et du sel. Laissez réduire 10 min.
    en: Lightly brown the garlic in a little of this oil, splash in the vinegar and add the tomatoes, cumin and salt. Reduce for 10 min.
  - fr: Couchez les légumes dans la sauce et laissez-les confire 15 min à feu doux sans remuer.
    en: Lay the vegetables in the sauce and let them stew over low heat for 15 min, undisturbed.
  - fr: Laissez tiédir avant de servir.
    en: Let it cool a little before serving.
  - fr: Mangez avec le pain pita.
    en: Eat with the pitta.
    for_starch: true
