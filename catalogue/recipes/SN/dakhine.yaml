title: {fr: Dakhine, en: Dakhine}
aliases: [daxin, dakhine mbeup]
summary:
  fr: Riz fondant cuit dans une sauce d’arachide au mouton et au niébé, un dîner qui tient au corps.
  en: Rice cooked until melting in a peanut sauce with mutton and black-eyed beans, a filling dinner.
type: main
meals: [dinner]
servings: 6
minutes: 115
frequency: sometimes
keeps: 1
goes_with: [sn-sauce-kaani]
art: {vessel: bowl, plating: pool, base: porridge caramel, toppings: [meat, beans cream, chilli]}
ingredients:
  - 700 g lamb | en petits morceaux | in small pieces
  - 1 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 tbsp tomato_paste
  - 2.6 l water
  - 150 g black_eyed_peas
  - 150 g peanut_paste
  - 1 tbsp soumbala
  - 1 scotch_bonnet optional
  - 500 g broken_rice
  - 20 g tamarind
  - salt
steps:
  - fr: Colorez le mouton 8 min dans l’huile à feu vif, puis ajoutez les oignons et le concentré de tomate, et laissez cuire 4 min.
    en: Brown the lamb in the oil over high heat for 8 min, then add the onions and tomato purée, and cook for 4 min.
  - fr: Versez l’eau et le niébé. Faites bouillir fort 10 min, puis mijotez 30 min à couvert.
    en: Add the water and black-eyed beans. Boil hard for 10 min, then cover and simmer for 30 min.
  - fr: Incorporez la pâte d’arachide délayée dans un peu de bouillon, le soumbala pilé, le piment entier et du sel. Laissez frémir 20 min.
    en: Stir in the peanut paste, thinned with a little broth, then the pounded locust beans, whole Scotch bonnet and salt. Simmer for 20 min.
  - fr: "Retirez le piment, ajoutez le riz et cuisez 30 min à feu doux en remuant souvent : le plat doit être épais et crémeux."
    en: Remove the chilli, add the rice and cook on low heat for 30 min, stirring often, until thick and creamy.
  - fr: Écrasez le tamarin dans un peu d’eau chaude, filtrez, mêlez ce jus au riz et servez sans attendre.
    en: Mash the tamarind in a little hot water, strain, stir this juice into the rice and serve straight away.
