pot_size:
  questions:
    - Quelle taille de marmite ?
    - Une marmite de combien de litres ?
    - Taille de marmite pour des kilos de riz
    - What size of pot?
    - What size pot for rice?
    - What size pot for 20 people?
    - What size feeds ten?
    - Quelle contenance ?
    - How big a pot for 5 kg of rice?
  fr: Comptez 5 litres pour 4 à 6 personnes, 10 litres pour 10 à 12 et 20 litres pour 25. Pour le riz, prévoyez 5 litres de marmite par kilo cru. Ne la remplissez qu’aux deux tiers.
  en: Allow 5 litres for 4 to 6 people, 10 litres for 10 to 12 and 20 litres for 25. For rice, allow 5 litres of pot per raw kilo. Fill it only two-thirds full.

party_quantities:
  questions:
    - How much food for a party?
    - How much food for a wedding?
    - Quantities for a crowd
    - Quantités pour un mariage
    - Quantités pour une fête
    - Quelle part par invité dans un buffet ?
    - Combien de grammes par tête ?
  fr: Par adulte, comptez 100 g de riz cru, 250 g de viande avec os, 250 ml de sauce et 150 g de légumes. Pour 50 invités, cela fait 5 kg de riz, 12,5 kg de viande et 12,5 litres de sauce. Avec plusieurs plats, répartissez ces totaux entre eux et ajoutez 10 % de marge.
  en: Per adult, allow 100 g of raw rice, 250 g of meat on the bone, 250 ml of stew and 150 g of vegetables. For 50 guests, that is 5 kg of rice, 12.5 kg of meat and 12.5 litres of stew. With several dishes, share those totals among them and add 10% to spare.

child_portion:
  questions:
    - Portion pour un enfant
    - Combien par enfant ?
    - How much for a child?
    - A portion for children
    - A portion for a four year old
    - Portion for a teenager
  fr: Comptez environ un tiers de portion d’adulte vers 2 ans, la moitié de 4 à 6 ans et les trois quarts vers 10 ans. Un adolescent mange autant qu’un adulte, voire plus. Servez peu et resservez selon sa faim.
  en: Allow about a third of an adult portion at 2, half from 4 to 6 and three quarters at around 10. A teenager eats as much as an adult, or more. Serve a little and give more according to appetite.

vegetable_portion:
  questions:
    - Combien de légumes par personne ?
    - How much salad per person?
    - How much spinach per person?
    - How many cabbages feed a hundred?
    - Combien de chou par personne ?
    - How much coleslaw per person?
  fr: Par adulte, comptez 150 à 200 g de légumes, 80 g de salade de chou ou de crudités, ou 250 g de feuilles crues, qui fondent beaucoup. Un chou moyen fait une salade pour 10 personnes.
  en: Per adult, allow 150 to 200 g of vegetables, 80 g of coleslaw or salad, or 250 g of raw greens, which shrink a lot. A medium cabbage makes a salad for 10 people.

bread_portion:
  questions:
    - Combien de pain par personne ?
    - Combien de pains prévoir ?
    - How many loaves?
    - How many chapati per person?
    - How many injera per person?
  fr: Comptez 100 à 150 g de pain par adulte, soit une demi-baguette, 2 chapatis ou 1 à 2 injeras. Ajoutez moitié plus pour de gros mangeurs.
  en: Allow 100 to 150 g of bread per adult, or half a baguette, 2 chapatis or 1 to 2 injeras. Add half as much again for big eaters.

chicken_pieces_portion:
  questions:
    - Combien de morceaux de poulet par personne ?
    - How many pieces of chicken per person?
    - How many chicken wings per person?
    - How many drumsticks per person?
  fr: Comptez 2 morceaux par adulte et 1 par enfant, ou 5 à 6 ailes en plat. Un poulet donne 8 à 10 morceaux.
  en: Allow 2 pieces per adult and 1 per child, or 5 to 6 wings as a main course. One chicken gives 8 to 10 pieces.

whole_animal_portion:
  questions:
    - Une chèvre entière nourrit combien de gens ?
    - Un mouton entier pour combien de personnes ?
    - How many people does a whole goat feed?
    - How many does a whole lamb feed?
  fr: Une chèvre ou un mouton donne un peu moins de la moitié de son poids vif en viande avec os. Une bête de 30 kg fournit donc environ 13 kg, de quoi servir 50 personnes en sauce, ou 25 à 30 en grillade.
  en: A goat or sheep gives a little under half its live weight as meat on the bone. A 30 kg animal therefore yields about 13 kg, enough for 50 people in a stew, or 25 to 30 when grilled.

skewer_portion:
  questions:
    - Combien de brochettes par personne ?
    - How many sausages per person?
    - Combien de merguez par personne ?
    - How much suya per person?
  fr: Comptez 3 brochettes ou 2 à 3 saucisses par adulte, soit 200 à 250 g de viande en tout. Prévoyez la moitié pour un enfant, ou s’il y a un autre plat.
  en: Allow 3 skewers or 2 to 3 sausages per adult, which is 200 to 250 g of meat in all. Allow half that for a child, or if there is another dish.

egg_portion:
  questions:
    - Combien d’œufs par personne ?
    - How many eggs for an omelette?
  fr: Comptez 2 œufs par adulte, ou 3 si c’est le seul plat, et 1 par jeune enfant. Un plateau de 30 sert donc 10 à 15 adultes.
  en: Allow 2 eggs per adult, or 3 if they are the only dish, and 1 per young child. A tray of 30 therefore serves 10 to 15 adults.

cake_portion:
  questions:
    - What size cake for 20 people?
    - Combien de gâteau par personne ?
    - Combien de parts dans un gâteau ?
    - Quelle taille de gâteau ?
  fr: Un gâteau rond de 20 cm fait 8 à 10 parts, un de 26 cm environ 15 et un de 30 cm environ 20. Comptez 100 g par personne, ou la moitié après un grand repas.
  en: A 20 cm round cake gives 8 to 10 slices, a 26 cm one about 15 and a 30 cm one about 20. Allow 100 g a person, or half that after a big meal.

monthly_staples:
  questions:
    - How much rice for a month?
    - How much rice does a family need a month?
    - Combien de riz par mois ?
    - Un sac de riz pour une famille
    - Combien d’huile par mois ?
  fr: À un repas de riz par jour, comptez 3 kg de riz et un demi-litre d’huile par adulte et par mois. Un sac de 25 kg dure alors environ 50 jours pour 5 adultes. Doublez si vous en mangez midi et soir.
  en: With one rice meal a day, allow 3 kg of rice and half a litre of oil per adult each month. A 25 kg bag then lasts about 50 days for 5 adults. Double the amounts if you eat it at both lunch and dinner.

charcoal_amount:
  questions:
    - Combien de charbon prévoir ?
    - How much charcoal?
  fr: Comptez environ 1 kg de charbon par kilo de viande ou de poisson à griller, et 2 kg au minimum pour un bon lit de braises. Prévoyez-en plus s’il y a du vent. Ne l’allumez que dehors.
  en: Allow about 1 kg of charcoal per kilo of meat or fish to grill, and no less than 2 kg for a good bed of embers. Allow more if it is windy. Light it only outdoors.
