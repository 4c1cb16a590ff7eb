title: {fr: Couscous tfaya, en: Couscous tfaya}
aliases: [couscous aux oignons et raisins secs, seksou tfaya, كسكس بالتفاية]
summary:
  fr: Couscous de réception au poulet, coiffé d’oignons et de raisins secs caramélisés à la cannelle.
  en: A chicken couscous for guests, topped with onions and raisins caramelised with cinnamon.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: sometimes
occasions: [friday, ceremony]
keeps: 3
freezes: true
goes_with: [ma-lben]
art: {vessel: plate, plating: crown, base: couscous, toppings: [onion caramel, drumstick, raisin, chickpeas]}
ingredients:
  - 500 g couscous
  - 1.2 kg chicken | en morceaux | in pieces
  - 8 onion | émincés | sliced
  - 130 g raisins
  - 1 tin tinned_chickpeas | égouttés | drained
  - 3 tbsp honey
  - 2 tsp cinnamon
  - 2 tsp ground_ginger
  - 1 tsp black_pepper
  - 2 pinch saffron
  - 40 g butter
  - 2 tbsp vegetable_oil
  - 1.8 l water
  - salt
steps:
  - fr: Dorez le poulet 10 min dans l’huile au fond du couscoussier avec un quart des oignons, le gingembre, le poivre, le safran et du sel. Ajoutez l’eau et portez à frémissement.
    en: Brown the chicken in the oil for 10 min in the base of a couscous steamer with a quarter of the onions, the ginger, pepper, saffron and salt. Add the water and bring to a simmer.
  - fr: Mouillez le couscous et cuisez-le 50 min au-dessus du bouillon, en le sortant deux fois pour l’asperger d’eau et défaire les mottes.
    en: Wet the couscous and steam it over the broth for 50 min, taking it off twice to sprinkle with water and break up the lumps.
  - fr: Pendant ce temps, étuvez les autres oignons 25 min avec la moitié du beurre et une louche de bouillon. Ajoutez raisins secs, miel et cannelle et laissez caraméliser 20 min à découvert.
    en: Meanwhile, stew the other onions for 25 min with half the butter and a ladle of broth. Add the raisins, honey and cinnamon and caramelise, uncovered, for 20 min.
  - fr: Vérifiez que le jus du poulet est clair, puis chauffez les pois chiches 5 min dans le bouillon.
    en: Check that the chicken juices run clear, then heat the chickpeas in the broth for 5 min.
  - fr: Mêlez le reste du beurre à la graine, arrosez-la de bouillon et garnissez-la du poulet, des pois chiches et enfin des oignons confits.
    en: Toss the grains with the rest of the butter, moisten with broth and top with the chicken, the chickpeas and lastly the sweet onions.
