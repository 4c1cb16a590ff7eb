diabetes__rice:
  questions:
    - Diabète et riz
    - Taux de sucre et riz
    - Blood sugar and rice
    - Diabète et basmati
    - Taux de sucre et basmati
    - Blood sugar and basmati
    - Diabète et riz complet
    - Taux de sucre et riz complet
    - Blood sugar and brown rice
    - Sugar diabetes and rice
  fr: "Le riz n’est pas interdit, mais il fait monter la glycémie : on le limite en général à un quart de l’assiette, avec beaucoup de légumes. Le riz complet, étuvé ou basmati la fait monter un peu moins vite que le riz blanc très cuit."
  en: Rice is not forbidden, but it raises blood sugar, so it is usually kept to a quarter of the plate, with plenty of vegetables. Brown, parboiled or basmati rice raises it a little more slowly than soft white rice.

diabetes__swallow:
  questions:
    - Diabetes and swallow
    - Blood sugar and swallow
    - Diabète et gari
    - Taux de sucre et gari
    - Blood sugar and gari
    - Diabète et attiéké
    - Taux de sucre et attiéké
    - Blood sugar and attiéké
    - Diabète et manioc
    - Taux de sucre et manioc
    - Blood sugar and cassava
    - Diabète et chikwangue
    - Taux de sucre et chikwangue
    - Diabète et maïs
    - Taux de sucre et maïs
    - Blood sugar and maize
    - Diabète et farine de maïs
    - Taux de sucre et farine de maïs
    - Blood sugar and maize meal
    - Diabetes and kenkey
    - Blood sugar and kenkey
    - Diabetes and samp
    - Blood sugar and samp
    - Sugar diabetes and swallow
    - Diabète et foutou banane
  fr: "La portion compte plus que le choix : manioc, gari, attiéké, igname pilée et pâte de maïs font tous monter la glycémie. Le repère courant est la taille d’un poing, avec une sauce riche en légumes. Les farines complètes de mil ou de sorgho apportent plus de fibres."
  en: "The portion matters more than the choice: cassava, gari, attiéké, pounded yam and maize meal all raise blood sugar. The usual guide is a fist-sized serving, with a soup full of vegetables. Wholegrain millet or sorghum flour brings more fibre."

diabetes__plantain:
  questions:
    - Diabète et plantain
    - Taux de sucre et plantain
    - Blood sugar and plantain
    - Diabète et plantain vert
    - Taux de sucre et plantain vert
    - Blood sugar and unripe plantain
    - Diabète et igname
    - Taux de sucre et igname
    - Blood sugar and yam
    - Diabète et pomme de terre
    - Taux de sucre et pomme de terre
    - Blood sugar and potato
    - Diabète et patate douce
    - Taux de sucre et patate douce
    - Blood sugar and sweet potato
    - Diabète et taro
    - Taux de sucre et taro
    - Blood sugar and cocoyam
  fr: "Le plantain et les tubercules restent possibles, à hauteur d’un quart de l’assiette, plutôt bouillis que frits ou pilés. Le plantain vert est moins sucré que le mûr, mais c’est un féculent : il ne fait pas baisser la glycémie."
  en: "Plantain and tubers can stay, as about a quarter of the plate, boiled rather than fried or pounded. Unripe plantain has less sugar than ripe, but it is still a starch: it does not lower blood sugar."

diabetes__grains:
  questions:
    - Diabète et fonio
    - Taux de sucre et fonio
    - Blood sugar and fonio
    - Diabète et mil
    - Taux de sucre et mil
    - Blood sugar and millet
    - Diabète et sorgho
    - Taux de sucre et sorgho
    - Blood sugar and sorghum
    - Diabète et teff
    - Taux de sucre et teff
    - Blood sugar and teff
    - Diabetes and injera
    - Blood sugar and injera
    - Diabète et avoine
    - Taux de sucre et avoine
    - Blood sugar and oats
    - Diabète et orge
    - Taux de sucre et orge
    - Blood sugar and barley
  fr: Les céréales complètes, comme le mil, le sorgho, le fonio complet ou le teff, apportent plus de fibres que les raffinées. Elles font quand même monter la glycémie et ne soignent pas le diabète. Gardez le repère d’un quart de l’assiette.
  en: Whole grains such as millet, sorghum, whole fonio or teff bring more fibre than refined ones. They still raise blood sugar and do not treat diabetes. Keep to about a quarter of the plate.

diabetes__bread:
  questions:
    - Diabète et pain
    - Taux de sucre et pain
    - Blood sugar and bread
    - Diabète et pâtes
    - Taux de sucre et pâtes
    - Blood sugar and pasta
    - Diabète et couscous
    - Taux de sucre et couscous
    - Blood sugar and couscous
    - Diabète et semoule
    - Taux de sucre et semoule
    - Blood sugar and semolina
  fr: Pain, couscous et pâtes restent possibles en portion mesurée, de préférence complets. On évite de cumuler deux féculents au même repas. Des pâtes fermes font monter la glycémie moins vite que des pâtes très cuites.
  en: Bread, couscous and pasta can stay in measured portions, preferably wholegrain. Avoid having two starches at one meal. Firm pasta raises blood sugar more slowly than soft pasta.

diabetes__fruit:
  questions:
    - Diabète et fruits
    - Taux de sucre et fruits
    - Blood sugar and fruit
    - Diabète et mangue
    - Taux de sucre et mangue
    - Blood sugar and mango
    - Diabète et banane
    - Taux de sucre et banane
    - Blood sugar and banana
    - Diabète et pastèque
    - Taux de sucre et pastèque
    - Blood sugar and watermelon
    - Diabète et dattes
    - Taux de sucre et dattes
    - Blood sugar and dates
    - Diabète et figues
    - Taux de sucre et figues
    - Blood sugar and figs
  fr: "Les fruits entiers restent conseillés, une portion à la fois : à peu près ce qui tient dans la main. Les dattes et les fruits séchés sont concentrés en sucre, donc la portion est bien plus petite. Les jus font vite monter la glycémie."
  en: "Whole fruit is still advised, one portion at a time: roughly what fits in your hand. Dates and dried fruit are concentrated in sugar, so their portion is much smaller. Juice raises blood sugar quickly."

diabetes__sugar:
  questions:
    - Diabète et miel
    - Taux de sucre et miel
    - Blood sugar and honey
    - Diabète et édulcorant
    - Taux de sucre et édulcorant
    - Diabetes and sweetener
    - Blood sugar and sweetener
    - Diabète et stévia
    - Taux de sucre et stévia
    - Blood sugar and stevia
    - Diabète et desserts
    - Taux de sucre et desserts
    - Blood sugar and desserts
    - Diabète et gâteau
    - Taux de sucre et gâteau
    - Blood sugar and cake
    - Diabète et sucre roux
    - Taux de sucre et sucre roux
    - Blood sugar and brown sugar
    - Diabète et sucre
    - Diabète, miel ou sucre ?
    - Honey instead of sugar with diabetes
  fr: Le miel et le sucre roux font monter la glycémie à peu près comme le sucre blanc. Gardez les douceurs pour les occasions, en petite part, et réduisez peu à peu le sucre du thé et de la bouillie. Un édulcorant peut aider à faire la transition.
  en: Honey and brown sugar raise blood sugar much as white sugar does. Keep sweet things for occasions, in a small portion, and cut the sugar in tea and porridge gradually. A sweetener can help with the change.

diabetes__drinks:
  questions:
    - Diabète et jus
    - Taux de sucre et jus
    - Blood sugar and juice
    - Diabète et boissons
    - Taux de sucre et boissons
    - Diabetes and drinks
    - Blood sugar and drinks
    - Diabète et soda
    - Taux de sucre et soda
    - Blood sugar and soda
    - Diabète et bissap
    - Taux de sucre et bissap
    - Blood sugar and zobo
    - Diabète et thé
    - Taux de sucre et thé
    - Blood sugar and tea
    - Diabète et alcool
    - Taux de sucre et alcool
    - Blood sugar and alcohol
    - Diabète et bière
    - Taux de sucre et bière
    - Blood sugar and beer
    - Diabetes and malt
    - Blood sugar and malt
  fr: L’eau et les boissons sans sucre sont le meilleur choix. Sodas, boissons maltées, jus et bissap sucré font vite monter la glycémie. L’alcool peut provoquer une hypoglycémie avec l’insuline ou certains comprimés.
  en: Water and unsweetened drinks are the best choice. Fizzy drinks, malt drinks, juice and sweetened hibiscus raise blood sugar quickly. Alcohol can cause low blood sugar with insulin or some tablets.

diabetes__beans:
  questions:
    - Diabète et haricots
    - Taux de sucre et haricots
    - Blood sugar and beans
    - Diabète et lentilles
    - Taux de sucre et lentilles
    - Blood sugar and lentils
    - Diabète et pois chiches
    - Taux de sucre et pois chiches
    - Blood sugar and chickpeas
  fr: "Les légumes secs sont un bon choix : leurs fibres et leurs protéines ralentissent la montée de la glycémie. Ils apportent aussi de l’amidon, donc réduisez le riz, le pain ou le gari servis avec."
  en: "Pulses are a good choice: their fibre and protein slow the rise in blood sugar. They also bring starch, so serve less rice, bread or gari with them."

diabetes__fasting:
  questions:
    - Diabète et ramadan
    - Taux de sucre et ramadan
    - Blood sugar and Ramadan
    - Diabète et jeûner
    - Taux de sucre et jeûner
    - Diabetes and fasting
    - Blood sugar and fasting
    - Diabète et jeûne
    - Taux de sucre et jeûne
    - Diabetes and a fast
    - Blood sugar and a fast
    - Diabète et shour
    - Taux de sucre et shour
    - Diabetes and suhoor
    - Blood sugar and suhoor
  fr: "Voyez le médecin avant de jeûner : avec l’insuline ou certains comprimés, le jeûne peut être dangereux. S’il est d’accord, on conseille un repas tardif avant l’aube, avec céréales complètes, légumes secs et eau, puis une rupture peu sucrée. Tremblements, sueurs ou confusion imposent de rompre le jeûne aussitôt."
  en: "See the doctor before fasting: with insulin or some tablets it can be dangerous. If they agree, the usual advice is a late pre-dawn meal of whole grains, pulses and water, and little sugar when breaking the fast. Shaking, sweating or confusion means breaking the fast at once."

diabetes__snacks:
  questions:
    - Diabète et collation
    - Taux de sucre et collation
    - Diabetes and snacks
    - Blood sugar and snacks
    - Diabète et petit-déjeuner
    - Taux de sucre et petit-déjeuner
    - Diabetes and breakfast
    - Blood sugar and breakfast
    - Diabète et bouillie
    - Taux de sucre et bouillie
    - Blood sugar and porridge
    - Diabète et grignoter
    - Taux de sucre et grignoter
  fr: "Préférez ce qui est peu sucré et riche en fibres : haricots, crudités, un fruit entier ou un petit bol de bouillie complète sans sucre. Beignets, biscuits et pain blanc font vite monter la glycémie."
  en: "Choose what is low in sugar and high in fibre: beans, raw vegetables, a whole fruit or a small bowl of unsweetened wholegrain porridge. Doughnuts, biscuits and white bread raise blood sugar quickly."
  options:
    - fr: Un œuf dur cale bien.
      en: A boiled egg is filling.
    - fr: Une petite poignée d’arachides nature convient aussi.
      en: A small handful of plain peanuts also suits.

diabetes__remedies:
  questions:
    - Diabète et vernonia
    - Taux de sucre et vernonia
    - Blood sugar and bitter leaf
    - Diabète et moringa
    - Taux de sucre et moringa
    - Blood sugar and moringa
    - Diabète et kinkéliba
    - Taux de sucre et kinkéliba
    - Diabète et gombo
    - Taux de sucre et gombo
    - Blood sugar and okra
    - Diabète et cannelle
    - Taux de sucre et cannelle
    - Blood sugar and cinnamon
    - Diabète et guérir
    - Taux de sucre et guérir
    - Diabetes and a cure
    - Blood sugar and a cure
    - Diabète et remède
    - Taux de sucre et remède
    - Blood sugar and a remedy
  fr: Aucune feuille, épice ou tisane ne guérit le diabète. Comme aliments, elles ont leur place ; en extrait ou en décoction, elles peuvent s’ajouter à l’effet des médicaments. N’arrêtez jamais le traitement pour un remède.
  en: No leaf, spice or herbal tea cures diabetes. As food they are fine; as extracts or strong brews they can add to the effect of medicines. Never stop treatment for a remedy.

honey_or_sugar:
  questions:
    - Du miel ou du sucre ?
    - Honey instead of sugar
  fr: Jamais de miel avant 1 an, même cuit, à cause du botulisme. Après cet âge, il compte comme du sucre, pour la glycémie comme pour les dents.
  en: Never give honey before 1 year, even cooked, because of botulism. After that age it counts as sugar, for blood sugar and for teeth alike.

low_blood_sugar:
  questions:
    - Hypoglycémie
    - Hypoglycaemia
    - Hypoglycemia
    - Low blood sugar
  fr: En cas de tremblements, de sueurs ou de faiblesse, on prend aussitôt du sucre ou une boisson sucrée, puis un féculent. Si la personne est somnolente ou avale mal, ne donnez rien par la bouche et appelez les secours ; appelez aussi si elle ne va pas mieux. Des malaises répétés demandent une consultation.
  en: For shaking, sweating or weakness, take sugar or a sweet drink at once, then something starchy. If the person is drowsy or cannot swallow well, give nothing by mouth and call emergency services; call too if they do not improve. Repeated episodes need a check-up.
