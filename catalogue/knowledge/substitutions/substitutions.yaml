replace_cube:
  questions:
    - Remplacer le cube
    - What can I use instead of maggi in soup?
  fr: Faites bien revenir oignon, ail, gingembre et herbes. Ajoutez ensuite du sel.
  en: Fry onion, garlic, ginger and herbs well. Then add salt.
  options:
    - fr: Le soumbala donne la même profondeur.
      en: Soumbala, or iru, gives the same depth.
    - fr: Un peu de poisson fumé pilé aussi.
      en: So does a little pounded smoked fish.

replace_egg:
  questions:
    - Remplacer les œufs dans un gâteau
    - Egg substitute for baking
    - Remplacer les œufs
    - Lier sans œuf
    - Bind without egg
    - Cake without eggs
  fr: Pour lier une pâte, comptez par œuf 1 cuillerée de graines de lin moulues, gonflées dans 3 cuillerées d’eau.
  en: To bind a batter, use for each egg 1 spoonful of ground linseed, swollen in 3 spoonfuls of water.
  options:
    - fr: Une demi-banane écrasée convient aussi.
      en: Half a mashed banana also works.
    - fr: Ou bien 60 g de yaourt.
      en: Or use 60 g of yoghurt.

replace_butter:
  questions:
    - Remplacer le beurre par de l’huile
    - Butter substitute in a cake
    - Margarine instead of butter
    - Remplacer le beurre
  fr: Dans un gâteau, prenez 80 g d’huile neutre pour 100 g de beurre. Une pâte sablée demande un gras solide.
  en: In a cake, use 80 g of neutral oil for 100 g of butter. Shortcrust needs a solid fat.
  options:
    - fr: La margarine s’emploie à poids égal.
      en: Margarine works weight for weight.

replace_palm_oil:
  questions:
    - Remplacer l’huile de palme
    - Palm oil substitute in soup
    - Vegetable oil instead of palm oil
  fr: Prenez une huile végétale neutre avec une cuillerée de paprika doux pour la couleur. Le goût sera plus discret.
  en: Use a neutral vegetable oil with a spoonful of sweet paprika for colour. The taste will be milder.

replace_meat:
  questions:
    - Remplacer la viande
    - Meat substitute in stew
  fr: Gardez la même sauce et faites bien dorer ce que vous y mettez.
  en: Keep the same sauce, and brown whatever goes into it well.
  options:
    - fr: Haricots, lentilles ou pois chiches, cuits à l’avance, apportent les protéines.
      en: Beans, lentils or chickpeas, cooked beforehand, bring the protein.
    - fr: Les champignons donnent de la mâche.
      en: Mushrooms give some chew.
    - fr: Le tofu frit tient bien à la cuisson.
      en: Fried tofu holds together well.
    - fr: Le poisson fumé donne beaucoup de goût.
      en: Smoked fish gives plenty of flavour.

replace_baking_powder:
  questions:
    - Remplacer la levure chimique
    - Bicarbonate instead of baking powder
  fr: Prenez trois fois moins de bicarbonate, avec une cuillerée de citron ou de vinaigre, et enfournez aussitôt.
  en: Use a third as much bicarbonate of soda, with a spoonful of lemon or vinegar, and bake at once.

replace_yeast:
  questions:
    - Remplacer la levure boulangère
    - Baking powder instead of yeast
  fr: Pour des beignets ou des galettes, prenez 10 g de levure chimique pour 250 g de farine, sans temps de pousse. La mie sera moins élastique.
  en: For fritters or flatbreads, use 10 g of baking powder per 250 g of flour, with no rising time. The crumb will be less chewy.

replace_buttermilk:
  questions:
    - Remplacer le lait caillé
    - Buttermilk substitute
  fr: Il faut un liquide un peu acide, à volume égal.
  en: You need a slightly sour liquid, in the same amount.
  options:
    - fr: Prenez du yaourt détendu à l’eau, ou du lait avec un filet de citron.
      en: Use yoghurt thinned with water, or milk with a squeeze of lemon.
    - fr: Le lait de coco citronné convient aussi.
      en: Soured coconut milk also works.

replace_tomato_paste:
  questions:
    - Remplacer le concentré de tomate
    - Fresh tomatoes instead of tomato paste
  fr: Pour 1 cuillerée à soupe de concentré, faites réduire 2 tomates mixées jusqu’à obtenir une pâte, et mouillez moins le plat.
  en: For 1 tablespoon of paste, cook 2 blended tomatoes down until thick, and add less liquid to the dish.

replace_sugar:
  questions:
    - Remplacer le sucre par du miel
    - Sugar substitute
  fr: Vous pouvez souvent en retirer un quart sans rien changer d’autre.
  en: You can often leave out a quarter of it with no other change.
  options:
    - fr: Sinon, prenez 75 g de miel pour 100 g, avec un peu moins de liquide.
      en: Otherwise use 75 g of honey per 100 g, with a little less liquid.
    - fr: Des dattes mixées adoucissent bien les bouillies.
      en: Blended dates sweeten porridge well.

replace_wine:
  questions:
    - Remplacer le vin
    - Alcohol substitute
    - Remplacer la bière
    - Remplacer le vin blanc
    - Red wine substitute
  fr: Dans une sauce, mettez le même volume d’eau avec un filet de citron. Dans une pâte, prenez de l’eau gazeuse.
  en: In a sauce, use the same volume of water with a squeeze of lemon. In a batter, use sparkling water.

replace_ras_el_hanout:
  questions:
    - Remplacer le ras el hanout
    - Ras el hanout substitute in stew
  fr: Mélangez à parts égales cumin, coriandre, gingembre et curcuma, avec un peu de cannelle et de poivre.
  en: Mix equal parts cumin, coriander, ginger and turmeric, with a little cinnamon and black pepper.

replace_berbere:
  questions:
    - Berbere substitute
    - Remplacer le berbéré dans la sauce
  fr: Prenez 3 parts de paprika pour 1 de piment en poudre, avec une pincée de gingembre, de fenugrec et de cardamome.
  en: Use 3 parts paprika to 1 of chilli powder, with a pinch each of ginger, fenugreek and cardamom.

replace_salt:
  questions:
    - Remplacer le sel
    - Salt substitute in food
  fr: Réduisez-le peu à peu et misez sur l’ail, le gingembre, les herbes et le citron. Les sels au potassium demandent un avis médical.
  en: Cut it down gradually and lean on garlic, ginger, herbs and lemon. Potassium salts need medical advice first.

replace_fresh_herbs:
  questions:
    - Dried herbs instead of fresh
    - Remplacer les herbes fraîches
  fr: Mettez trois fois moins d’herbes sèches que de fraîches, et ajoutez-les plus tôt.
  en: Use a third as much dried as fresh, and add them earlier.

self_raising_flour:
  questions:
    - Self raising flour substitute
    - Remplacer la farine avec levure incorporée
    - I only have plain, not self raising flour
  fr: Mélangez 2 cuillerées à café de levure chimique à 150 g de farine ordinaire.
  en: Mix 2 teaspoons of baking powder into 150 g of plain flour.
